package notification

import "aclara.mx/server/internal/api"

type emailText struct {
	subject string
	body    string
}

// emailTexts lists the events that also go out by email, since a closed app receives no socket
// signal. The texts name no person, study or value.
var emailTexts = map[api.NotificationEvent]map[api.Locale]emailText{
	api.NotificationEventResultReady: {
		api.LocaleEs: {"Tus resultados están listos", "Abre la app de Aclara y entra a Resultados para verlos, descargarlos o compartirlos."},
		api.LocaleEn: {"Your results are ready", "Open the Aclara app and go to Results to view, download or share them."},
	},
	api.NotificationEventResultCorrected: {
		api.LocaleEs: {"Corregimos uno de tus resultados", "Abre la app de Aclara para ver la nueva versión. Si ya compartiste la anterior, avísale a tu médico."},
		api.LocaleEn: {"We corrected one of your results", "Open the Aclara app to see the new version. If you shared the earlier one, let your doctor know."},
	},
	api.NotificationEventResultWithdrawn: {
		api.LocaleEs: {"Retiramos uno de tus resultados", "Abre la app de Aclara para ver los detalles. Si ya lo compartiste, avísale a tu médico."},
		api.LocaleEn: {"We withdrew one of your results", "Open the Aclara app for the details. If you already shared it, let your doctor know."},
	},
	api.NotificationEventPaymentConfirmed: {
		api.LocaleEs: {"Recibimos tu pago", "Consulta tu compra en la app de Aclara, en Más › Compras."},
		api.LocaleEn: {"We received your payment", "See your purchase in the Aclara app, under More › Purchases."},
	},
}
