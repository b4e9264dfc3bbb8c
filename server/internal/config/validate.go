package config

import (
	"fmt"
	"net/mail"
	"net/url"
	"slices"
	"strings"
	"unicode"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

func validateSecrets(variable string, secrets ...string) error {
	for index, secret := range secrets {
		characters := []rune(secret)
		slices.Sort(characters)
		isWeak := len(secret) < minSecretLength || len(slices.Compact(characters)) < minSecretDistinctCharacters
		if isWeak || strings.ContainsFunc(secret, unicode.IsSpace) {
			return fmt.Errorf("%s: value %d must be at least %d random characters without spaces; generate one with `openssl rand -hex 32`",
				variable, index+1, minSecretLength)
		}
	}
	return nil
}

func validateURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" {
		return fmt.Errorf("%s must be an http or https URL", variable)
	}
	return nil
}

func validateAddress(variable, value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s must be an email address, got %q", variable, value)
	}
	return nil
}

func validateMinimum(variable string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s must be at least %d, got %d", variable, minimum, value)
	}
	return nil
}

func validateChoice(variable, value string, choices ...string) error {
	if !slices.Contains(choices, value) {
		return fmt.Errorf("%s must be one of %s, got %q", variable, strings.Join(choices, ", "), value)
	}
	return nil
}
