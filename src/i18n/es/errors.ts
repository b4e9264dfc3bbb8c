import type {ApiErrorCode} from '../../api/apiError';

export const errors = {
  codes: {
    offline: 'No hay conexión. Revisa tu internet e inténtalo de nuevo.',
    timeout: 'Está tardando más de lo normal. Inténtalo de nuevo.',
    cancelled: 'No se completó. Inténtalo de nuevo.',
    invalid_request: 'Algún dato no es válido. Revísalo e inténtalo de nuevo.',
    request_too_large:
      'Es demasiada información. Acórtala e inténtalo de nuevo.',
    unauthorized: 'Tu sesión terminó. Vuelve a entrar para continuar.',
    not_found: 'Esto ya no está disponible.',
    rate_limited: 'Hiciste muchos intentos. Espera un poco antes de repetirlo.',
    service_unavailable:
      'El servicio no está disponible por ahora. Inténtalo en unos minutos.',
    internal_error: 'Algo salió mal de nuestro lado. Inténtalo de nuevo.',
    idempotency_key_reused:
      'Ya recibimos una solicitud anterior. Revísala antes de repetirla.',
    invalid_sign_in_code:
      'El código no es correcto. Revisa el correo más reciente.',
    sign_in_code_expired: 'Ese código ya no sirve. Pide uno nuevo.',
    profile_required: 'Completa tu perfil para continuar.',
    dependent_limit_reached: 'Puedes tener hasta 5 familiares.',
    dependent_has_appointments:
      'Esta persona tiene citas próximas. Cancélalas primero.',
    invalid_folio_or_code:
      'El folio o el código no coinciden. Revisa tu recibo.',
    folio_locked: 'Por seguridad, pausamos la consulta de este folio.',
    folio_in_use: 'Ese folio pertenece a otra orden.',
    birth_date_mismatch:
      'La fecha de nacimiento de esta persona no coincide con la de la orden.',
    order_already_linked: 'Esta orden ya está guardada en otra cuenta.',
    stale_revision:
      'Hay una versión más reciente. Actualiza e inténtalo de nuevo.',
    revision_conflict: 'La información cambió. Actualiza e inténtalo de nuevo.',
    invalid_file: 'No pudimos abrir el archivo. Llama a tu sucursal.',
    result_not_ready: 'Este resultado aún está en proceso.',
    doctor_link_limit_reached:
      'Ya tienes muchos enlaces activos. Desactiva uno para crear otro.',
    price_changed: 'Cambió un precio. Revisa el total antes de pagar.',
    payment_unavailable:
      'No podemos recibir pagos por ahora. Inténtalo en unos minutos.',
    purchase_not_paid: 'Esta compra no está pagada.',
    purchase_expired:
      'Tu compra no es válida en esa fecha. Revisa su vigencia.',
    unit_unavailable: 'Ese estudio de tu compra ya se usó o ya tiene cita.',
    slot_full: 'Ese horario se acaba de llenar. Elige otro.',
    slot_unavailable: 'Ese horario ya no está disponible. Elige otro.',
    slot_already_booked: 'Esta persona ya tiene una cita a esa hora.',
    study_unavailable:
      'Alguno de los estudios no está disponible en esa sucursal.',
    appointment_limit_reached:
      'Puedes tener hasta 20 citas próximas. Cancela una para agendar otra.',
    appointment_not_booked: 'Esta cita ya no está activa.',
    change_deadline_passed:
      'Solo puedes cancelar o cambiar tu cita hasta 2 horas antes.',
  } satisfies Record<ApiErrorCode, string>,
  retryAfter_one:
    'Hiciste muchos intentos. Inténtalo de nuevo en {{count}} minuto.',
  retryAfter_other:
    'Hiciste muchos intentos. Inténtalo de nuevo en {{count}} minutos.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
};
