package sample

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"aclara.mx/server/internal/api"
)

// AnaEmail is the test login that has the full sample history.
const AnaEmail = "ana@example.com"

// loadAccount signs in as Ana, and creates her profile and dependents if they are missing.
func (l *loader) loadAccount(ctx context.Context) (err error) {
	if l.ana, l.anaProfile, err = l.anonymous.SignIn(ctx, AnaEmail); err != nil {
		return err
	}
	if !l.anaProfile.HasProfile {
		profile := api.ProfileInput{
			FullName:             "Ana Ramírez Soto",
			BirthDate:            buildDate(1978, time.March, 1),
			Sex:                  api.SexF,
			Phone:                "55 1234 5678",
			Rfc:                  new("RASA780301AB1"),
			PrivacyNoticeVersion: new("2027-01-01"),
		}
		if err := l.ana.Call(ctx, http.MethodPut, "/me", profile, &l.anaProfile); err != nil {
			return err
		}
	}
	l.mateo, err = l.ensureDependent(ctx, api.DependentInput{
		FullName: "Mateo Ortega Ramírez", BirthDate: buildDate(2015, time.June, 12), Sex: api.SexM, Relation: api.RelationChild,
	})
	if err != nil {
		return err
	}
	l.lucia, err = l.ensureDependent(ctx, api.DependentInput{
		FullName: "Lucía Soto Vega", BirthDate: buildDate(1952, time.September, 24), Sex: api.SexF, Relation: api.RelationParent,
	})
	return err
}

func (l *loader) ensureDependent(ctx context.Context, input api.DependentInput) (api.Dependent, error) {
	var dependents []api.Dependent
	if err := l.ana.Call(ctx, http.MethodGet, "/dependents", nil, &dependents); err != nil {
		return api.Dependent{}, err
	}
	if index := slices.IndexFunc(dependents, func(dependent api.Dependent) bool { return dependent.FullName == input.FullName }); index >= 0 {
		return dependents[index], nil
	}
	var created api.Dependent
	err := l.ana.Call(ctx, http.MethodPost, "/dependents", input, &created)
	return created, err
}

func buildDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}
