import {i18n} from '../i18n';
import {enumValues} from './constraints.generated';
import {applyFieldError, getErrorMessage} from './errorMessage';

describe('getErrorMessage', () => {
  it.each(['es', 'en'])(
    'has its own text for every error code in %s',
    language => {
      const t = i18n.getFixedT(language);
      const errorCodes = [...enumValues.ErrorCode, 'offline', 'timeout'];

      const messages = errorCodes.map(errorCode =>
        getErrorMessage({errorCode}, t),
      );

      expect(new Set(messages).size).toBe(errorCodes.length);
      expect(messages).not.toContain(t('errors.unexpected'));
    },
  );

  it('says how many minutes a rate limit lasts', () => {
    expect(
      getErrorMessage({errorCode: 'rate_limited', retryAfterSeconds: 61}),
    ).toContain('2 minutos');
  });

  it.each([
    {errorCode: 'added_in_a_later_release'},
    new TypeError('x is undefined'),
    undefined,
  ])('shows no technical text for %p', error => {
    expect(getErrorMessage(error)).toBe('Algo salió mal. Inténtalo de nuevo.');
  });
});

describe('applyFieldError', () => {
  const invalidMessages = {rfc: 'Revisa tu RFC.'};

  it.each(['rfc', 'billingDetails.rfc'])(
    'puts a problem with %s beside the field',
    field => {
      const setError = jest.fn();

      const isApplied = applyFieldError(
        {errorCode: 'invalid_request', field},
        setError,
        invalidMessages,
      );

      expect(isApplied).toBe(true);
      expect(setError).toHaveBeenCalledWith(
        'rfc',
        {type: 'server', message: 'Revisa tu RFC.'},
        {shouldFocus: true},
      );
    },
  );

  it('leaves a problem with a field that the form lacks to the caller', () => {
    const error = {errorCode: 'invalid_request', field: 'otherrfc'};

    expect(applyFieldError(error, jest.fn(), invalidMessages)).toBe(false);
  });
});
