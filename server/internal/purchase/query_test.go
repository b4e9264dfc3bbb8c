package purchase_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestGetPurchase_HidesAnotherAccountsPurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	other := f.NewPatient()

	other.Get("/purchases/"+paid.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, apitest.Decode[api.PurchasePage](other.Get("/purchases"), http.StatusOK).Items)
}

func TestGetPurchase_ShowsAPersonsCurrentName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramires")
	paid := f.ana.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", mateo.ID, 1))

	f.ana.Put("/dependents/"+mateo.ID.String(), apitest.NewDependentInput("Mateo Ramírez")).RequireStatus(http.StatusOK)

	assert.Equal(t, "Mateo Ramírez", f.ana.GetPurchase(paid.ID).Items[0].PersonName)
}

func TestListPurchases_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	older := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	newer := f.ana.CreatePendingPurchase(f.newGlucoseItem(2))

	firstPage := apitest.Decode[api.PurchasePage](f.ana.Get("/purchases?limit=1"), http.StatusOK)
	secondPage := apitest.Decode[api.PurchasePage](f.ana.Get("/purchases?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []api.Purchase{newer}, firstPage.Items)
	assert.Equal(t, api.PurchasePage{Items: []api.Purchase{older}}, secondPage)
}

func TestListPurchases_RunsAFixedNumberOfQueries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 5 {
		f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	}

	assert.Equal(t, 3, f.CountQueries(func() { f.listPurchases() }))
}
