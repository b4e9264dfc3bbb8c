// Package principal carries the identity of the caller in a request's context.
package principal

import (
	"context"
	"net/netip"

	"github.com/google/uuid"
)

// Patient is a signed-in patient, whose session exists unless IsSessionCheckPending.
type Patient struct {
	ID        uuid.UUID
	SessionID uuid.UUID
}

// Guest is the holder of one order's folio and access code. Only the token's signature and expiry
// have been checked: the query that reads the order must also match AccessCodeVersion.
type Guest struct {
	OrderID           string
	AccessCodeVersion int64
}

type (
	patientKey  struct{}
	guestKey    struct{}
	clientIPKey struct{}
)

// WithPatient returns a context whose caller is patient.
func WithPatient(ctx context.Context, patient Patient) context.Context {
	return context.WithValue(ctx, patientKey{}, patient)
}

// GetPatient returns the signed-in patient. For any other caller the IDs are uuid.Nil, which no row has.
func GetPatient(ctx context.Context) Patient {
	patient, _ := ctx.Value(patientKey{}).(Patient)
	return patient
}

// WithGuest returns a context whose caller is guest.
func WithGuest(ctx context.Context, guest Guest) context.Context {
	return context.WithValue(ctx, guestKey{}, guest)
}

// GetGuest returns the guest, and whether the caller is one.
func GetGuest(ctx context.Context) (Guest, bool) {
	guest, ok := ctx.Value(guestKey{}).(Guest)
	return guest, ok
}

// WithClientIP returns a context whose caller connects from address.
func WithClientIP(ctx context.Context, address netip.Addr) context.Context {
	return context.WithValue(ctx, clientIPKey{}, address)
}

// GetClientIP returns the caller's address, as reported by a trusted proxy if there is one.
func GetClientIP(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientIPKey{}).(netip.Addr)
	return address
}
