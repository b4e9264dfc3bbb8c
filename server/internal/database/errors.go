package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes, from appendix A of the PostgreSQL manual.
const (
	uniqueViolation            = "23505"
	foreignKeyViolation        = "23503"
	checkViolation             = "23514"
	connectionExceptionClass   = "08"
	transactionRollbackClass   = "40"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraint string) bool {
	return isViolation(err, uniqueViolation, constraint)
}

// IsForeignKeyViolation reports whether err violates the named foreign key.
func IsForeignKeyViolation(err error, constraint string) bool {
	return isViolation(err, foreignKeyViolation, constraint)
}

// IsAnyForeignKeyViolation reports whether err violates some foreign key.
func IsAnyForeignKeyViolation(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == foreignKeyViolation
}

// IsCheckViolation reports whether err violates the named check constraint.
func IsCheckViolation(err error, constraint string) bool {
	return isViolation(err, checkViolation, constraint)
}

func isViolation(err error, code, constraint string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == code && serverError.ConstraintName == constraint
}

// IsTransient reports whether err comes from an outage, a timeout or a deadlock, so that the same
// request may succeed later.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, connectionExceptionClass) ||
			strings.HasPrefix(serverError.Code, transactionRollbackClass) ||
			strings.HasPrefix(serverError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(serverError.Code, operatorInterventionClass)
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
