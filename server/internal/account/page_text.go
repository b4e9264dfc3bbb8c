package account

import (
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

type pageText struct {
	Title, Introduction                                         string
	EmailLabel, SendCode                                        string
	CodeSentTo, CodeLabel, Continue, ResendCode                 string
	RemovedHeading, KeptHeading, Kept                           string
	Removed                                                     []string
	AccountLabel, UnusedUnits, Appointments, Orders, Dependents string
	Irreversible, Delete, Cancel                                string
	DeletedTitle, Deleted                                       string

	InvalidEmail, InvalidCode, ExpiredCode, TooManyRequests, NoAccount, ExpiredPage, Unavailable string
}

func (t pageText) describeError(failure *problem.Error) string {
	switch {
	case failure.Code == api.ErrorCodeSignInCodeExpired:
		return t.ExpiredCode
	case failure.Field == "code":
		return t.InvalidCode
	case failure.Field == "email":
		return t.InvalidEmail
	case failure.Code == api.ErrorCodeRateLimited:
		return t.TooManyRequests
	case failure.Code == api.ErrorCodeNotFound:
		return t.NoAccount
	case failure.Code == api.ErrorCodeUnauthorized:
		return t.ExpiredPage
	default:
		return t.Unavailable
	}
}

var pageTexts = map[api.Locale]pageText{
	api.LocaleEs: {
		Title:          "Eliminar tu cuenta",
		Introduction:   "Te enviaremos un código para confirmar que la cuenta es tuya. Antes de eliminarla verás qué perderías.",
		EmailLabel:     "Correo de tu cuenta",
		SendCode:       "Enviar código",
		CodeSentTo:     "Enviamos un código a",
		CodeLabel:      "Código de 6 dígitos",
		Continue:       "Continuar",
		ResendCode:     "Enviar otro código",
		RemovedHeading: "Qué se elimina",
		Removed: []string{
			"Tu perfil, tus familiares y tus notificaciones.",
			"Tus próximas citas y los estudios pagados que no hayas usado.",
			"Los enlaces que compartiste con tus médicos.",
		},
		KeptHeading:     "Qué conserva el laboratorio",
		Kept:            "Por ley, el laboratorio conserva tus resultados, compras y facturas, ya sin ligarlos a una cuenta. Puedes consultar un resultado con el folio y el código de tu recibo.",
		AccountLabel:    "Vas a eliminar la cuenta de",
		UnusedUnits:     "Estudios pagados que perderás",
		Appointments:    "Citas que se cancelarán",
		Orders:          "Órdenes que dejarás de ver",
		Dependents:      "Familiares que se eliminarán",
		Irreversible:    "Se elimina de inmediato y no se puede deshacer.",
		Delete:          "Eliminar mi cuenta",
		Cancel:          "Conservar mi cuenta",
		DeletedTitle:    "Eliminamos tu cuenta",
		Deleted:         "Cerramos tu sesión en todos tus dispositivos. Gracias por haber usado Aclara.",
		InvalidEmail:    "Revisa tu correo. Debe verse como nombre@ejemplo.com.",
		InvalidCode:     "El código no coincide. Revisa los 6 dígitos del correo más reciente.",
		ExpiredCode:     "Ese código ya no sirve. Pide otro.",
		TooManyRequests: "Pediste varios códigos seguidos. Inténtalo más tarde.",
		NoAccount:       "No hay una cuenta con este correo. Si usaste otro, escríbelo aquí.",
		ExpiredPage:     "Pasó mucho tiempo y tu cuenta sigue igual. Pide un código nuevo.",
		Unavailable:     "No pudimos completar este paso. Inténtalo de nuevo en unos minutos.",
	},
	api.LocaleEn: {
		Title:          "Delete your account",
		Introduction:   "We'll send you a code to confirm that the account is yours. You'll see what you would lose before deleting it.",
		EmailLabel:     "Your account's email",
		SendCode:       "Send code",
		CodeSentTo:     "We sent a code to",
		CodeLabel:      "6-digit code",
		Continue:       "Continue",
		ResendCode:     "Send another code",
		RemovedHeading: "What is deleted",
		Removed: []string{
			"Your profile, your dependents and your notifications.",
			"Your upcoming appointments and the paid studies you haven't used.",
			"The links you shared with your doctors.",
		},
		KeptHeading:     "What the lab keeps",
		Kept:            "By law, the lab keeps your results, purchases and invoices, no longer linked to an account. You can open a result with the folio and code on your receipt.",
		AccountLabel:    "You're about to delete the account of",
		UnusedUnits:     "Paid studies you'll lose",
		Appointments:    "Appointments to be cancelled",
		Orders:          "Orders you'll no longer see",
		Dependents:      "Dependents to be deleted",
		Irreversible:    "It's deleted at once and can't be undone.",
		Delete:          "Delete my account",
		Cancel:          "Keep my account",
		DeletedTitle:    "Your account is deleted",
		Deleted:         "We signed you out on all your devices. Thank you for using Aclara.",
		InvalidEmail:    "Check your email. It should look like name@example.com.",
		InvalidCode:     "The code doesn't match. Check the 6 digits in the latest email.",
		ExpiredCode:     "That code no longer works. Ask for another.",
		TooManyRequests: "You asked for several codes in a row. Try again later.",
		NoAccount:       "There's no account with this email. If you used another, enter it here.",
		ExpiredPage:     "Too much time passed, and your account is unchanged. Ask for a new code.",
		Unavailable:     "We couldn't complete this step. Try again in a few minutes.",
	},
}
