// Generates the app's API types, endpoints and field limits from the OpenAPI contract.
import {writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import SwaggerParser from '@apidevtools/swagger-parser';
import prettier from 'prettier';
import ts from 'typescript';

// The package's ES module build calls `require`, so only its CommonJS build runs.
const {generateEndpoints} = createRequire(import.meta.url)(
  '@rtk-query/codegen-openapi',
);

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const SCHEMA_FILE = path.join(ROOT_DIRECTORY, 'server/api/openapi.yaml');
const FILE_HEADER =
  '// Generated from server/api/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const SERVER_TO_SERVER_TAGS = ['lab', 'payments'];
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

const contract = await SwaggerParser.dereference(SCHEMA_FILE);
const schemaNames = new Map(
  Object.entries(contract.components.schemas).map(([name, schema]) => [
    schema,
    name,
  ]),
);
const appOperations = Object.entries(contract.paths)
  .flatMap(([urlPath, pathItem]) =>
    HTTP_METHODS.filter(method => pathItem[method]).map(method => ({
      ...pathItem[method],
      method,
      urlPath,
    })),
  )
  .filter(({tags}) => !tags.some(tag => SERVER_TO_SERVER_TAGS.includes(tag)));

const capitalize = text => text[0].toUpperCase() + text.slice(1);
const uncapitalize = text => text[0].toLowerCase() + text.slice(1);
const getBodySchema = operation =>
  operation.requestBody?.content['application/json'].schema;

/** Runs the RTK Query generator and returns its top-level statements. */
async function generateStatements(filterEndpoints) {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    encodePathParams: true,
    filterEndpoints,
    hooks: true,
    useUnknown: true,
  });
  return ts.createSourceFile('api.ts', source, ts.ScriptTarget.Latest, true)
    .statements;
}

const printStatements = statements =>
  statements.map(statement => statement.getFullText()).join('');

async function generateTypes() {
  const statements = await generateStatements();
  return printStatements(statements.filter(ts.isTypeAliasDeclaration));
}

async function generateAppEndpoints() {
  const operationIds = appOperations.map(({operationId}) => operationId);
  const statements = await generateStatements(operationIds);
  const typeNames = operationIds
    .map(capitalize)
    .flatMap(name => [`${name}ApiArg`, `${name}ApiResponse`]);
  return (
    `import type {${typeNames}} from './types.generated';\n` +
    printStatements(statements.filter(node => !ts.isTypeAliasDeclaration(node)))
  );
}

function getProperties(schema) {
  return Object.assign(
    {},
    schema.properties,
    ...(schema.allOf ?? []).map(getProperties),
  );
}

/** Adds the limits of the fields of `schema`, and of its nested schemas, to `limitsBySchema`. */
function collectFieldLimits(schema, limitsBySchema) {
  for (const [field, property] of Object.entries(getProperties(schema))) {
    for (const keyword of LIMIT_KEYWORDS.filter(key => key in property)) {
      const schemaLimits = (limitsBySchema[schemaNames.get(schema)] ??= {});
      (schemaLimits[field] ??= {})[keyword] = property[keyword];
    }
    collectFieldLimits(property.items ?? property, limitsBySchema);
  }
}

function generateConstraints() {
  const fieldLimits = {};
  for (const schema of appOperations.map(getBodySchema).filter(Boolean)) {
    collectFieldLimits(schema, fieldLimits);
  }
  const enumValues = Object.fromEntries(
    [...schemaNames]
      .filter(([schema]) => schema.enum)
      .map(([schema, name]) => [name, schema.enum]),
  );
  return `
    /** The limits that the server enforces on request fields, by schema and field. */
    export const fieldLimits = ${JSON.stringify(fieldLimits)} as const;

    export const enumValues = ${JSON.stringify(enumValues)} as const;`;
}

function generateOperationType(operation) {
  const name = capitalize(operation.operationId);
  const bodyName = schemaNames.get(getBodySchema(operation));
  const params = bodyName
    ? `Omit<Api.${name}ApiArg, '${uncapitalize(bodyName)}'>`
    : `Api.${name}ApiArg`;
  const isPublic = operation.security?.length === 0;
  return `${operation.operationId}: {
    params: ${params};
    body: ${bodyName ? `Api.${bodyName}` : 'undefined'};
    response: Api.${name}ApiResponse;
    isPublic: ${isPublic};
  };`;
}

function generateOperationTable() {
  const operations = Object.fromEntries(
    appOperations.map(operation => [
      operation.operationId,
      {
        method: operation.method,
        path: operation.urlPath,
        status: Number(Object.keys(operation.responses)[0]),
        security: (operation.security ?? contract.security).flatMap(
          Object.keys,
        ),
      },
    ]),
  );
  return `
    import type * as Api from '../../src/api/types.generated';

    export interface OperationTypes {
      ${appOperations.map(generateOperationType).join('\n')}
    }

    export const operations = ${JSON.stringify(operations)};`;
}

async function writeSource(relativePath, source) {
  const filepath = path.join(ROOT_DIRECTORY, relativePath);
  const options = await prettier.resolveConfig(filepath);
  await writeFile(
    filepath,
    prettier.format(FILE_HEADER + source, {...options, filepath}),
  );
}

await writeSource('src/api/types.generated.ts', await generateTypes());
await writeSource(
  'src/api/endpoints.generated.ts',
  await generateAppEndpoints(),
);
await writeSource('src/api/constraints.generated.ts', generateConstraints());
await writeSource('dev/api/operations.generated.ts', generateOperationTable());
