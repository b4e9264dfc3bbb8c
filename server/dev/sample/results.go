package sample

import (
	"context"
	"net/http"

	"aclara.mx/server/internal/api"
)

// loadResults shares the mammogram twice: one link is revoked, and a doctor has opened the other.
func (l *loader) loadResults(ctx context.Context) error {
	const linksPath = "/orders/sample-mammogram/doctor-links"
	var revokedLink, openedLink api.CreatedDoctorLink
	if err := l.ana.Call(ctx, http.MethodPost, linksPath, api.DoctorLinkInput{ValidDays: 1}, &revokedLink); err != nil {
		return err
	}
	if err := l.ana.Call(ctx, http.MethodDelete, "/doctor-links/"+revokedLink.ID.String(), nil, nil); err != nil {
		return err
	}
	if err := l.ana.Call(ctx, http.MethodPost, linksPath, api.DoctorLinkInput{ValidDays: 30}, &openedLink); err != nil {
		return err
	}
	_, err := sendRequest(ctx, http.MethodPost, openedLink.URL, http.Header{}, nil)
	return err
}
