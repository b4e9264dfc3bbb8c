package app

import (
	"time"

	"aclara.mx/server/internal/invoice"
	"aclara.mx/server/internal/payment"
	"aclara.mx/server/internal/purchase"
)

type (
	purchaseHandler = purchase.Handler
	invoiceHandler  = invoice.Handler
)

type purchaseArea struct {
	*purchaseHandler
	*invoiceHandler
}

func (a *areas) wirePurchases(d *Dependencies) {
	purchases := &purchase.Service{
		DB:        d.DB,
		Catalog:   d.Catalog,
		Gateway:   payment.NewHTTPGateway(d.Config.Payment.ProviderURL, d.Config.Payment.APIKey),
		Limiter:   d.Limiter,
		Publisher: d.Live,
		Logger:    d.Logger,
		Now:       d.Now,
	}
	invoices := &invoice.Service{DB: d.DB, Files: a.files, Publisher: d.Live, Now: d.Now}
	a.purchaseArea = purchaseArea{
		purchaseHandler: purchase.NewHandler(purchases),
		invoiceHandler:  invoice.NewHandler(invoices),
	}

	d.Jobs.Register(purchase.ReconciliationJobName, 15*time.Second, purchases.ReconcilePayments)
}
