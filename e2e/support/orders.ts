import {randomBytes, randomUUID} from 'node:crypto';

import type {
  FileContentType,
  FileUpload,
  OrderInput,
  OrderStudyInput,
  Patient,
} from '../../src/api/types.generated';
import {labClient} from './apiClient';

export const ACCESS_CODE = '482910';
/** The text of a report that `uploadReport` makes by default. */
export const REPORT_TEXT = 'Informe de prueba';

export type LabOrder = OrderInput & {id: string};

export function createFolio(): string {
  return randomBytes(5).toString('hex').toUpperCase();
}

/** Builds a PDF whose pages show `text`, which must be ASCII without parentheses. */
export function buildPdf(text: string, pageCount = 1): Buffer<ArrayBuffer> {
  const stream = `BT /F1 24 Tf 72 700 Td (${text}) Tj ET`;
  const pages = Array<string>(pageCount).fill(
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 3 0 R /Resources << /Font << /F1 4 0 R >> >> >>',
  );
  const pageReferences = pages.map((_, index) => `${index + 5} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pageCount} >>`,
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages,
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}

/** Uploads `content` as the lab does, and returns its key. */
export async function uploadFile(
  contentType: FileContentType,
  content: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const {key, url, headers} = await labClient.request<FileUpload>(
    'POST',
    '/lab/files',
    {contentType, byteCount: content.length},
  );
  const response = await fetch(url, {method: 'PUT', headers, body: content});
  if (!response.ok) {
    throw new Error(`The upload of file ${key} answered ${response.status}`);
  }
  return key;
}

export function uploadReport(text = REPORT_TEXT): Promise<string> {
  return uploadFile('application/pdf', buildPdf(text));
}

/** Uploads a PDF for each ready study that names none. */
function addMissingReports(studies: OrderStudyInput[]) {
  return Promise.all(
    studies.map(async study =>
      ['validated', 'delivered'].includes(study.status) && !study.resultFileKey
        ? {...study, resultFileKey: await uploadReport()}
        : study,
    ),
  );
}

/** Publishes a new order, by default a validated blood chemistry. Without `patient` it is unlinked. */
export function publishOrder(
  patient?: Patient,
  overrides?: Partial<OrderInput>,
): Promise<LabOrder> {
  return reviseOrder(
    {
      id: randomUUID(),
      revision: 0,
      folio: createFolio(),
      accessCode: ACCESS_CODE,
      patientId: patient?.id,
      personName: patient?.fullName ?? 'Elena Torres Vega',
      birthDate: patient?.birthDate ?? '1985-06-15',
      branchId: 'del-valle',
      date: new Date().toISOString(),
      studies: [{studyId: 'quimica-sanguinea', status: 'validated'}],
    },
    overrides,
  );
}

/** Publishes the next revision of `order` with `changes`. */
export async function reviseOrder(
  order: LabOrder,
  changes?: Partial<OrderInput>,
): Promise<LabOrder> {
  const {id, ...input} = {...order, revision: order.revision + 1, ...changes};
  input.studies = await addMissingReports(input.studies);
  await labClient.request('PUT', `/lab/orders/${id}`, input);
  return {id, ...input};
}
