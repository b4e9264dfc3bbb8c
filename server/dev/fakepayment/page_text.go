package fakepayment

type testCardText struct {
	Number, Label string
}

type pageText struct {
	Language, Title, TestMode, Merchant, Reference string
	Number, Expiry, ExpiryHint, SecurityCode       string
	NumberError, ExpiryError, SecurityCodeError    string
	Pay, Privacy, TestCardsTitle, TestCardsHint    string
	SubmittedTitle, SubmittedBody                  string
	ExpiredTitle, ExpiredBody, Return              string
	TestCards                                      []testCardText
}

func getPageText(locale string) pageText {
	if locale == "en" {
		return englishText
	}
	return spanishText
}

var spanishText = pageText{
	Language:          "es-MX",
	Title:             "Pago con tarjeta",
	TestMode:          "Modo de prueba",
	Merchant:          "Pagas a Aclara",
	Reference:         "Referencia",
	Number:            "Número de tarjeta",
	Expiry:            "Vencimiento",
	ExpiryHint:        "MM/AA",
	SecurityCode:      "CVV",
	NumberError:       "Escribe los 15 o 16 dígitos de tu tarjeta.",
	ExpiryError:       "Escribe una fecha vigente, como 08/31.",
	SecurityCodeError: "Escribe los 3 o 4 dígitos.",
	Pay:               "Pagar",
	Privacy:           "Aclara no recibe los datos de tu tarjeta.",
	TestCardsTitle:    "Tarjetas de prueba",
	TestCardsHint:     "Toca una para llenar los datos. No se hace ningún cargo.",
	SubmittedTitle:    "Recibimos tus datos",
	SubmittedBody:     "Vuelve a Aclara para ver el resultado de tu pago.",
	ExpiredTitle:      "Esta página de pago venció",
	ExpiredBody:       "No se hizo ningún cargo. Vuelve a Aclara para intentarlo de nuevo.",
	Return:            "Volver a Aclara",
	TestCards: []testCardText{
		{CardApproved, "Aprobada"},
		{CardDeclined, "Rechazada"},
		{CardInsufficientFunds, "Sin fondos"},
		{CardExpired, "Vencida"},
		{CardNeverConfirmed, "Nunca confirma"},
		{CardConfirmedLate, "Confirma tarde"},
	},
}

var englishText = pageText{
	Language:          "en",
	Title:             "Card payment",
	TestMode:          "Test mode",
	Merchant:          "You are paying Aclara",
	Reference:         "Reference",
	Number:            "Card number",
	Expiry:            "Expiry date",
	ExpiryHint:        "MM/YY",
	SecurityCode:      "CVV",
	NumberError:       "Enter the 15 or 16 digits of your card.",
	ExpiryError:       "Enter a current date, such as 08/31.",
	SecurityCodeError: "Enter the 3 or 4 digits.",
	Pay:               "Pay",
	Privacy:           "Aclara never receives your card details.",
	TestCardsTitle:    "Test cards",
	TestCardsHint:     "Tap one to fill in the form. Nothing is charged.",
	SubmittedTitle:    "We received your details",
	SubmittedBody:     "Go back to Aclara to see the result of your payment.",
	ExpiredTitle:      "This payment page has expired",
	ExpiredBody:       "Nothing was charged. Go back to Aclara to try again.",
	Return:            "Back to Aclara",
	TestCards: []testCardText{
		{CardApproved, "Approved"},
		{CardDeclined, "Declined"},
		{CardInsufficientFunds, "No funds"},
		{CardExpired, "Expired"},
		{CardNeverConfirmed, "Never confirms"},
		{CardConfirmedLate, "Confirms late"},
	},
}
