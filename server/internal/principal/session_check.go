package principal

import "context"

// SessionCondition is SQL that holds while the session of its one argument exists. A query that
// includes it saves the round trip of a separate session check.
const SessionCondition = "EXISTS (SELECT FROM sessions WHERE sessions.id = ?)"

// InputSessionCondition is SessionCondition for a batch, whose rows named input have a session_id.
const InputSessionCondition = "EXISTS (SELECT FROM sessions WHERE sessions.id = input.session_id)"

type pendingSessionCheckKey struct{}

// WithPendingSessionCheck returns a context whose patient has a valid token, but whose session may be revoked.
func WithPendingSessionCheck(ctx context.Context) context.Context {
	return context.WithValue(ctx, pendingSessionCheckKey{}, new(true))
}

// ConfirmSession records that a query with SessionCondition returned a row.
func ConfirmSession(ctx context.Context) {
	if isPending, ok := ctx.Value(pendingSessionCheckKey{}).(*bool); ok {
		*isPending = false
	}
}

// IsSessionCheckPending reports whether the session still has to be checked before the response is sent.
func IsSessionCheckPending(ctx context.Context) bool {
	isPending, ok := ctx.Value(pendingSessionCheckKey{}).(*bool)
	return ok && *isPending
}
