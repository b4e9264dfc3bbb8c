package auth

import (
	"fmt"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/mail"
)

type codeEmail struct {
	subjectFormat string
	heading       string
	paragraphs    []string
}

var codeEmails = map[Purpose]map[api.Locale]codeEmail{
	PurposeSignIn: {
		api.LocaleEs: {
			subjectFormat: "%s es tu código de Aclara",
			heading:       "Tu código para entrar",
			paragraphs: []string{
				"Escríbelo en la app. Vence en 10 minutos y solo sirve una vez.",
				"Si no lo pediste, ignora este correo. Nadie puede entrar sin el código.",
			},
		},
		api.LocaleEn: {
			subjectFormat: "%s is your Aclara code",
			heading:       "Your sign-in code",
			paragraphs: []string{
				"Enter it in the app. It expires in 10 minutes and works only once.",
				"If you didn't ask for it, ignore this email. Nobody can sign in without the code.",
			},
		},
	},
	PurposeAccountDeletion: {
		api.LocaleEs: {
			subjectFormat: "%s es tu código para eliminar tu cuenta de Aclara",
			heading:       "Confirma que quieres eliminar tu cuenta",
			paragraphs: []string{
				"Escribe este código en la página donde lo pediste. Vence en 10 minutos.",
				"Si no lo pediste, ignora este correo y tu cuenta seguirá igual.",
			},
		},
		api.LocaleEn: {
			subjectFormat: "%s is your code to delete your Aclara account",
			heading:       "Confirm that you want to delete your account",
			paragraphs: []string{
				"Enter this code on the page where you asked for it. It expires in 10 minutes.",
				"If you didn't ask for it, ignore this email and your account will stay as it is.",
			},
		},
	},
}

func buildCodeMessage(purpose Purpose, email string, locale api.Locale, code string) mail.Message {
	text := codeEmails[purpose][locale]
	return mail.Message{
		To:         email,
		Locale:     locale,
		Subject:    fmt.Sprintf(text.subjectFormat, code),
		Heading:    text.heading,
		Paragraphs: text.paragraphs,
		Code:       code,
	}
}
