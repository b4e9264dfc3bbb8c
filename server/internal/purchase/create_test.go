package purchase_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const maxCardPagesPerHour = 60

func TestCreatePurchase_IsPendingFor15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")

	actual := f.ana.CreatePendingPurchase(f.newGlucoseItem(1), apitest.NewPurchaseItem("lipidos", mateo.ID, 2))

	assert.Equal(t, api.PurchaseStatusPending, actual.Status)
	assert.Equal(t, "285.00", actual.TotalMXN)
	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{10}$`, actual.Folio)
	assert.Equal(t, f.Clock.Now().Add(15*time.Minute), *actual.PaymentDeadline)
	assert.Equal(t, api.PurchaseItem{
		StudyID: "lipidos", Name: "Estudio lipidos", ForPersonID: mateo.ID, PersonName: "Mateo Ramírez", Quantity: 2, UnitPriceMXN: "95.00",
	}, actual.Items[1])
}

func TestCreatePurchase_ChargesTheTotalOnACardPageThatNamesNoStudy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.ana.CreatePendingPurchase(f.newGlucoseItem(3))

	page := string(f.Anonymous.Get(*pending.PaymentURL).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, page, "Pagar $285.00")
	assert.NotContains(t, page, "glucosa")
}

func TestCreatePurchase_ParallelRepeatsMakeOnePurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	responses := make([]*apitest.Response, 10)

	apitest.SendParallel(len(responses), func(index int) *apitest.Response {
		responses[index] = client.Post("/purchases", f.newInput())
		return responses[index]
	})

	purchases := f.listPurchases()
	require.Len(t, purchases, 1)
	for _, response := range responses {
		assert.Equal(t, purchases[0], apitest.Decode[api.Purchase](response, http.StatusCreated))
	}
}

func TestCreatePurchase_RetryResumesAtTheAgreedPrice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	expected := apitest.Decode[api.Purchase](client.Post("/purchases", f.newInput()), http.StatusCreated)
	f.PublishStudy("glucosa", func(study *api.StudyInput) { study.PriceMXN = "120.00" })

	actual := apitest.Decode[api.Purchase](client.Post("/purchases", f.newInput()), http.StatusCreated)

	assert.Equal(t, expected, actual)
}

func TestCreatePurchase_RetryAfterPaymentOffersNoCardPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	f.SubmitCard(apitest.Decode[api.Purchase](client.Post("/purchases", f.newInput()), http.StatusCreated), fakepayment.CardApproved)

	actual := apitest.Decode[api.Purchase](client.Post("/purchases", f.newInput()), http.StatusCreated)

	assert.Equal(t, api.PurchaseStatusPaid, actual.Status)
	assert.Nil(t, actual.PaymentURL)
}

func TestCreatePurchase_RejectsAKeyReusedWithAnotherBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	input := f.newInput()
	client.Post("/purchases", input).RequireStatus(http.StatusCreated)
	input.Items[0].Quantity = 2

	client.Post("/purchases", input).RequireProblem(http.StatusConflict, api.ErrorCodeIdempotencyKeyReused)
}

func TestCreatePurchase_ScopesKeysToTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.WithHeader("Idempotency-Key", "1").Post("/purchases", f.newInput()).RequireStatus(http.StatusCreated)
	other := f.NewPatient()
	input := api.PurchaseInput{Items: []api.PurchaseItemInput{apitest.NewPurchaseItem("glucosa", other.ID, 1)}}

	actual := apitest.Decode[api.Purchase](other.WithHeader("Idempotency-Key", "1").Post("/purchases", input), http.StatusCreated)

	assert.Equal(t, other.ID, actual.Items[0].ForPersonID)
}

func TestCreatePurchase_ListsChangedPricesAndInactiveStudiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	replica := f.StartReplica()
	replica.PublishStudy("glucosa", func(study *api.StudyInput) { study.PriceMXN = "90.50" })
	replica.PublishStudy("lipidos", func(study *api.StudyInput) { study.Active = false })

	actual := f.postPurchase(api.PurchaseInput{Items: []api.PurchaseItemInput{
		f.newGlucoseItem(1), apitest.NewPurchaseItem("glucosa", mateo.ID, 1), apitest.NewPurchaseItem("lipidos", f.ana.ID, 1),
	}}).RequireProblem(http.StatusConflict, api.ErrorCodePriceChanged)

	assert.Equal(t, []api.PriceChange{
		{StudyID: "glucosa", PreviousPriceMXN: "95.00", CurrentPriceMXN: new("90.50")},
		{StudyID: "lipidos", PreviousPriceMXN: "95.00"},
	}, actual.PriceChanges)
	assert.Empty(t, f.listPurchases())
}

func TestCreatePurchase_RejectsInvalidItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oversized := f.newGlucoseItem(2)
	oversized.UnitPriceMXN = "999999999.99"

	for field, items := range map[string][]api.PurchaseItemInput{
		"items.0.quantity": {f.newGlucoseItem(0)},
		"items.1.quantity": {f.newGlucoseItem(1), apitest.NewPurchaseItem("lipidos", f.ana.ID, 11)},
		"items.1":          {f.newGlucoseItem(10), f.newGlucoseItem(1)},
		"items":            {oversized},
	} {
		f.postPurchase(api.PurchaseInput{Items: items}).RequireInvalid(field)
	}
}

func TestCreatePurchase_AcceptsTheLargestCart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var items []api.PurchaseItemInput
	for index := range 50 {
		studyID := fmt.Sprintf("study-%d", index)
		f.PublishStudy(studyID)
		items = append(items, apitest.NewPurchaseItem(studyID, f.ana.ID, 10))
	}

	paid := f.ana.CreatePaidPurchase(items...)

	assert.Equal(t, "47500.00", paid.TotalMXN)
	assert.Len(t, f.GetVoucher(paid.Folio).Units, 500)
}

func TestCreatePurchase_RejectsAnotherAccountsDependent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newInput()
	input.Items[0].ForPersonID = f.NewPatient().AddDependent("Luis Mora").ID

	f.postPurchase(input).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, f.listPurchases())
}

func TestCreatePurchase_StoresNothingDuringAProviderOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Payments.SetUnavailable(true)

	f.postPurchase(f.newInput()).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodePaymentUnavailable)

	assert.Empty(t, f.listPurchases())
}

func TestCreatePurchase_LimitsCardPagesPerHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range maxCardPagesPerHour {
		f.postPurchase(f.newInput()).RequireStatus(http.StatusCreated)
	}

	f.postPurchase(f.newInput()).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCreatePurchase_DoesNotCountRetriesDuringAProviderOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Payments.SetUnavailable(true)
	for range maxCardPagesPerHour {
		f.postPurchase(f.newInput()).RequireStatus(http.StatusServiceUnavailable)
	}

	f.Payments.SetUnavailable(false)

	f.postPurchase(f.newInput()).RequireStatus(http.StatusCreated)
}
