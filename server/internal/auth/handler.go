package auth

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/principal"
)

// Handler serves the operations under /auth.
type Handler struct {
	codes    *Codes
	sessions *Sessions
}

// NewHandler returns a Handler.
func NewHandler(codes *Codes, sessions *Sessions) *Handler {
	return &Handler{codes: codes, sessions: sessions}
}

// RequestSignInCode implements POST /auth/request-code.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	email, err := normalize.Email("email", request.Body.Email)
	if err != nil {
		return nil, err
	}
	locale := api.LocaleEs
	if request.Body.Locale != nil {
		locale = *request.Body.Locale
	}
	return api.RequestSignInCode204Response{}, h.codes.Send(ctx, PurposeSignIn, email, locale)
}

// VerifySignInCode implements POST /auth/verify-code.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	email, err := normalize.Email("email", request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, err := normalize.Code("code", request.Body.Code)
	if err != nil {
		return nil, err
	}
	locale, err := h.codes.Redeem(ctx, PurposeSignIn, email, code)
	if err != nil {
		return nil, err
	}
	result, err := h.sessions.Start(ctx, email, locale)
	return api.VerifySignInCode200JSONResponse(result), err
}

// RefreshSession implements POST /auth/refresh.
func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	pair, err := h.sessions.Refresh(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(pair), err
}

// SignOut implements POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.sessions.Revoke(ctx, principal.GetPatient(ctx))
}

// SignOutAllDevices implements POST /auth/sign-out-all.
func (h *Handler) SignOutAllDevices(ctx context.Context, _ api.SignOutAllDevicesRequestObject) (api.SignOutAllDevicesResponseObject, error) {
	return api.SignOutAllDevices204Response{}, h.sessions.RevokeAll(ctx, principal.GetPatient(ctx).ID)
}
