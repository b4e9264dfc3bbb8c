package app

import "aclara.mx/server/internal/api"

// unimplemented answers 500 to an operation without a handler. It nests the interface deeper than any
// area nests a handler, so a handler's method always wins.
type unimplemented struct{ nestedInterface }

type nestedInterface struct{ api.StrictServerInterface }
