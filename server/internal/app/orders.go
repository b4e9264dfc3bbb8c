package app

import (
	"context"
	"time"

	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/invoice"
	"aclara.mx/server/internal/order"
	"aclara.mx/server/internal/principal"
)

type (
	fileHandler  = file.Handler
	orderHandler = order.Handler
)

type orderArea struct {
	*fileHandler
	*orderHandler
	files *file.Service
}

func (a *areas) wireOrders(d *Dependencies) {
	files := file.NewService(d.DB, d.Bucket, d.Logger, d.Now)
	orders := order.NewService(order.Dependencies{
		DB:        d.DB,
		Catalog:   d.Catalog,
		Files:     files,
		Hasher:    d.Hasher,
		Limiter:   d.Limiter,
		Tokens:    d.Tokens,
		Publisher: d.Live,
		Now:       d.Now,
	})
	reader := order.NewReader(d.DB, d.Catalog, d.Now)
	accessChecks := map[file.OwnerType]file.AccessCheck{
		file.OwnerOrder: reader.CanReadFiles,
		// A guest has the nil patient ID, which owns no invoice.
		file.OwnerInvoice: func(ctx context.Context, invoiceID string) (bool, error) {
			return invoice.CanReadFiles(d.DB.WithContext(ctx), principal.GetPatient(ctx).ID, invoiceID)
		},
	}
	a.orderArea = orderArea{
		fileHandler:  &file.Handler{Service: files, AccessChecks: accessChecks},
		orderHandler: &order.Handler{Service: orders, Reader: reader},
		files:        files,
	}

	d.Jobs.Register(file.ArchiveJobName, 15*time.Second, files.ArchivePending)
	d.Jobs.Register(file.UnattachedJobName, time.Hour, files.DeleteUnattached)
	d.Jobs.Register("delete-expired-folio-attempts", time.Hour, orders.DeleteExpiredAttempts)
}
