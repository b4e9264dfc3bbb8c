// Generated from server/api/openapi.yaml by `npm run generate:api`. Do not edit.

import type * as Api from '../../src/api/types.generated';

export interface OperationTypes {
  getLiveness: {
    params: Api.GetLivenessApiArg;
    body: undefined;
    response: Api.GetLivenessApiResponse;
    isPublic: true;
  };
  getReadiness: {
    params: Api.GetReadinessApiArg;
    body: undefined;
    response: Api.GetReadinessApiResponse;
    isPublic: true;
  };
  requestSignInCode: {
    params: Omit<Api.RequestSignInCodeApiArg, 'signInCodeRequest'>;
    body: Api.SignInCodeRequest;
    response: Api.RequestSignInCodeApiResponse;
    isPublic: true;
  };
  verifySignInCode: {
    params: Omit<Api.VerifySignInCodeApiArg, 'signInCodeVerification'>;
    body: Api.SignInCodeVerification;
    response: Api.VerifySignInCodeApiResponse;
    isPublic: true;
  };
  refreshSession: {
    params: Omit<Api.RefreshSessionApiArg, 'refreshRequest'>;
    body: Api.RefreshRequest;
    response: Api.RefreshSessionApiResponse;
    isPublic: true;
  };
  signOut: {
    params: Api.SignOutApiArg;
    body: undefined;
    response: Api.SignOutApiResponse;
    isPublic: false;
  };
  signOutAllDevices: {
    params: Api.SignOutAllDevicesApiArg;
    body: undefined;
    response: Api.SignOutAllDevicesApiResponse;
    isPublic: false;
  };
  getPatient: {
    params: Api.GetPatientApiArg;
    body: undefined;
    response: Api.GetPatientApiResponse;
    isPublic: false;
  };
  saveProfile: {
    params: Omit<Api.SaveProfileApiArg, 'profileInput'>;
    body: Api.ProfileInput;
    response: Api.SaveProfileApiResponse;
    isPublic: false;
  };
  deleteAccount: {
    params: Api.DeleteAccountApiArg;
    body: undefined;
    response: Api.DeleteAccountApiResponse;
    isPublic: false;
  };
  saveLocale: {
    params: Omit<Api.SaveLocaleApiArg, 'localeInput'>;
    body: Api.LocaleInput;
    response: Api.SaveLocaleApiResponse;
    isPublic: false;
  };
  getDeletionSummary: {
    params: Api.GetDeletionSummaryApiArg;
    body: undefined;
    response: Api.GetDeletionSummaryApiResponse;
    isPublic: false;
  };
  listDependents: {
    params: Api.ListDependentsApiArg;
    body: undefined;
    response: Api.ListDependentsApiResponse;
    isPublic: false;
  };
  createDependent: {
    params: Omit<Api.CreateDependentApiArg, 'dependentInput'>;
    body: Api.DependentInput;
    response: Api.CreateDependentApiResponse;
    isPublic: false;
  };
  updateDependent: {
    params: Omit<Api.UpdateDependentApiArg, 'dependentInput'>;
    body: Api.DependentInput;
    response: Api.UpdateDependentApiResponse;
    isPublic: false;
  };
  deleteDependent: {
    params: Api.DeleteDependentApiArg;
    body: undefined;
    response: Api.DeleteDependentApiResponse;
    isPublic: false;
  };
  listStudies: {
    params: Api.ListStudiesApiArg;
    body: undefined;
    response: Api.ListStudiesApiResponse;
    isPublic: true;
  };
  listBranches: {
    params: Api.ListBranchesApiArg;
    body: undefined;
    response: Api.ListBranchesApiResponse;
    isPublic: true;
  };
  getGuide: {
    params: Api.GetGuideApiArg;
    body: undefined;
    response: Api.GetGuideApiResponse;
    isPublic: true;
  };
  listOrders: {
    params: Api.ListOrdersApiArg;
    body: undefined;
    response: Api.ListOrdersApiResponse;
    isPublic: false;
  };
  getOrder: {
    params: Api.GetOrderApiArg;
    body: undefined;
    response: Api.GetOrderApiResponse;
    isPublic: false;
  };
  linkOrder: {
    params: Omit<Api.LinkOrderApiArg, 'orderLinkInput'>;
    body: Api.OrderLinkInput;
    response: Api.LinkOrderApiResponse;
    isPublic: false;
  };
  createGuestSession: {
    params: Omit<Api.CreateGuestSessionApiArg, 'quickResultsInput'>;
    body: Api.QuickResultsInput;
    response: Api.CreateGuestSessionApiResponse;
    isPublic: true;
  };
  getFileLink: {
    params: Api.GetFileLinkApiArg;
    body: undefined;
    response: Api.GetFileLinkApiResponse;
    isPublic: false;
  };
  getAnalyteHistory: {
    params: Api.GetAnalyteHistoryApiArg;
    body: undefined;
    response: Api.GetAnalyteHistoryApiResponse;
    isPublic: false;
  };
  listDoctorLinks: {
    params: Api.ListDoctorLinksApiArg;
    body: undefined;
    response: Api.ListDoctorLinksApiResponse;
    isPublic: false;
  };
  createDoctorLink: {
    params: Omit<Api.CreateDoctorLinkApiArg, 'doctorLinkInput'>;
    body: Api.DoctorLinkInput;
    response: Api.CreateDoctorLinkApiResponse;
    isPublic: false;
  };
  revokeDoctorLink: {
    params: Api.RevokeDoctorLinkApiArg;
    body: undefined;
    response: Api.RevokeDoctorLinkApiResponse;
    isPublic: false;
  };
  listAccessLog: {
    params: Api.ListAccessLogApiArg;
    body: undefined;
    response: Api.ListAccessLogApiResponse;
    isPublic: false;
  };
  listPurchases: {
    params: Api.ListPurchasesApiArg;
    body: undefined;
    response: Api.ListPurchasesApiResponse;
    isPublic: false;
  };
  createPurchase: {
    params: Omit<Api.CreatePurchaseApiArg, 'purchaseInput'>;
    body: Api.PurchaseInput;
    response: Api.CreatePurchaseApiResponse;
    isPublic: false;
  };
  getPurchase: {
    params: Api.GetPurchaseApiArg;
    body: undefined;
    response: Api.GetPurchaseApiResponse;
    isPublic: false;
  };
  getSavedBillingDetails: {
    params: Api.GetSavedBillingDetailsApiArg;
    body: undefined;
    response: Api.GetSavedBillingDetailsApiResponse;
    isPublic: false;
  };
  listInvoices: {
    params: Api.ListInvoicesApiArg;
    body: undefined;
    response: Api.ListInvoicesApiResponse;
    isPublic: false;
  };
  listBookingBranches: {
    params: Api.ListBookingBranchesApiArg;
    body: undefined;
    response: Api.ListBookingBranchesApiResponse;
    isPublic: true;
  };
  getAvailability: {
    params: Api.GetAvailabilityApiArg;
    body: undefined;
    response: Api.GetAvailabilityApiResponse;
    isPublic: true;
  };
  listAppointments: {
    params: Api.ListAppointmentsApiArg;
    body: undefined;
    response: Api.ListAppointmentsApiResponse;
    isPublic: false;
  };
  createAppointment: {
    params: Omit<Api.CreateAppointmentApiArg, 'appointmentInput'>;
    body: Api.AppointmentInput;
    response: Api.CreateAppointmentApiResponse;
    isPublic: false;
  };
  getAppointment: {
    params: Api.GetAppointmentApiArg;
    body: undefined;
    response: Api.GetAppointmentApiResponse;
    isPublic: false;
  };
  rescheduleAppointment: {
    params: Omit<Api.RescheduleAppointmentApiArg, 'rescheduleInput'>;
    body: Api.RescheduleInput;
    response: Api.RescheduleAppointmentApiResponse;
    isPublic: false;
  };
  cancelAppointment: {
    params: Api.CancelAppointmentApiArg;
    body: undefined;
    response: Api.CancelAppointmentApiResponse;
    isPublic: false;
  };
  listNotifications: {
    params: Api.ListNotificationsApiArg;
    body: undefined;
    response: Api.ListNotificationsApiResponse;
    isPublic: false;
  };
  markNotificationsRead: {
    params: Omit<Api.MarkNotificationsReadApiArg, 'notificationSelection'>;
    body: Api.NotificationSelection;
    response: Api.MarkNotificationsReadApiResponse;
    isPublic: false;
  };
  getNotificationSettings: {
    params: Api.GetNotificationSettingsApiArg;
    body: undefined;
    response: Api.GetNotificationSettingsApiResponse;
    isPublic: false;
  };
  saveNotificationSettings: {
    params: Omit<Api.SaveNotificationSettingsApiArg, 'notificationSettings'>;
    body: Api.NotificationSettings;
    response: Api.SaveNotificationSettingsApiResponse;
    isPublic: false;
  };
  registerDeviceToken: {
    params: Omit<Api.RegisterDeviceTokenApiArg, 'deviceToken'>;
    body: Api.DeviceToken;
    response: Api.RegisterDeviceTokenApiResponse;
    isPublic: false;
  };
}

export const operations = {
  getLiveness: {method: 'get', path: '/healthz', status: 200, security: []},
  getReadiness: {method: 'get', path: '/readyz', status: 200, security: []},
  requestSignInCode: {
    method: 'post',
    path: '/auth/request-code',
    status: 204,
    security: [],
  },
  verifySignInCode: {
    method: 'post',
    path: '/auth/verify-code',
    status: 200,
    security: [],
  },
  refreshSession: {
    method: 'post',
    path: '/auth/refresh',
    status: 200,
    security: [],
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    status: 204,
    security: ['patientToken'],
  },
  signOutAllDevices: {
    method: 'post',
    path: '/auth/sign-out-all',
    status: 204,
    security: ['patientToken'],
  },
  getPatient: {
    method: 'get',
    path: '/me',
    status: 200,
    security: ['patientToken'],
  },
  saveProfile: {
    method: 'put',
    path: '/me',
    status: 200,
    security: ['patientToken'],
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    status: 204,
    security: ['patientToken'],
  },
  saveLocale: {
    method: 'put',
    path: '/me/locale',
    status: 204,
    security: ['patientToken'],
  },
  getDeletionSummary: {
    method: 'get',
    path: '/me/deletion-summary',
    status: 200,
    security: ['patientToken'],
  },
  listDependents: {
    method: 'get',
    path: '/dependents',
    status: 200,
    security: ['patientToken'],
  },
  createDependent: {
    method: 'post',
    path: '/dependents',
    status: 201,
    security: ['patientToken'],
  },
  updateDependent: {
    method: 'put',
    path: '/dependents/{dependentId}',
    status: 200,
    security: ['patientToken'],
  },
  deleteDependent: {
    method: 'delete',
    path: '/dependents/{dependentId}',
    status: 204,
    security: ['patientToken'],
  },
  listStudies: {method: 'get', path: '/studies', status: 200, security: []},
  listBranches: {method: 'get', path: '/branches', status: 200, security: []},
  getGuide: {method: 'get', path: '/guide', status: 200, security: []},
  listOrders: {
    method: 'get',
    path: '/orders',
    status: 200,
    security: ['patientToken'],
  },
  getOrder: {
    method: 'get',
    path: '/orders/{orderId}',
    status: 200,
    security: ['patientToken', 'guestToken'],
  },
  linkOrder: {
    method: 'post',
    path: '/order-links',
    status: 200,
    security: ['patientToken'],
  },
  createGuestSession: {
    method: 'post',
    path: '/quick-results',
    status: 200,
    security: [],
  },
  getFileLink: {
    method: 'get',
    path: '/files/{key}',
    status: 200,
    security: ['patientToken', 'guestToken'],
  },
  getAnalyteHistory: {
    method: 'get',
    path: '/analyte-history',
    status: 200,
    security: ['patientToken'],
  },
  listDoctorLinks: {
    method: 'get',
    path: '/orders/{orderId}/doctor-links',
    status: 200,
    security: ['patientToken'],
  },
  createDoctorLink: {
    method: 'post',
    path: '/orders/{orderId}/doctor-links',
    status: 201,
    security: ['patientToken'],
  },
  revokeDoctorLink: {
    method: 'delete',
    path: '/doctor-links/{linkId}',
    status: 204,
    security: ['patientToken'],
  },
  listAccessLog: {
    method: 'get',
    path: '/access-log',
    status: 200,
    security: ['patientToken'],
  },
  listPurchases: {
    method: 'get',
    path: '/purchases',
    status: 200,
    security: ['patientToken'],
  },
  createPurchase: {
    method: 'post',
    path: '/purchases',
    status: 201,
    security: ['patientToken'],
  },
  getPurchase: {
    method: 'get',
    path: '/purchases/{purchaseId}',
    status: 200,
    security: ['patientToken'],
  },
  getSavedBillingDetails: {
    method: 'get',
    path: '/billing-details',
    status: 200,
    security: ['patientToken'],
  },
  listInvoices: {
    method: 'get',
    path: '/invoices',
    status: 200,
    security: ['patientToken'],
  },
  listBookingBranches: {
    method: 'get',
    path: '/booking-branches',
    status: 200,
    security: [],
  },
  getAvailability: {
    method: 'get',
    path: '/branches/{branchId}/availability',
    status: 200,
    security: [],
  },
  listAppointments: {
    method: 'get',
    path: '/appointments',
    status: 200,
    security: ['patientToken'],
  },
  createAppointment: {
    method: 'post',
    path: '/appointments',
    status: 201,
    security: ['patientToken'],
  },
  getAppointment: {
    method: 'get',
    path: '/appointments/{appointmentId}',
    status: 200,
    security: ['patientToken'],
  },
  rescheduleAppointment: {
    method: 'patch',
    path: '/appointments/{appointmentId}',
    status: 200,
    security: ['patientToken'],
  },
  cancelAppointment: {
    method: 'delete',
    path: '/appointments/{appointmentId}',
    status: 204,
    security: ['patientToken'],
  },
  listNotifications: {
    method: 'get',
    path: '/notifications',
    status: 200,
    security: ['patientToken'],
  },
  markNotificationsRead: {
    method: 'post',
    path: '/notifications/read',
    status: 204,
    security: ['patientToken'],
  },
  getNotificationSettings: {
    method: 'get',
    path: '/notification-settings',
    status: 200,
    security: ['patientToken'],
  },
  saveNotificationSettings: {
    method: 'put',
    path: '/notification-settings',
    status: 200,
    security: ['patientToken'],
  },
  registerDeviceToken: {
    method: 'post',
    path: '/device-tokens',
    status: 204,
    security: ['patientToken'],
  },
};
