// Generated from server/api/openapi.yaml by `npm run generate:api`. Do not edit.

import type {
  GetLivenessApiArg,
  GetLivenessApiResponse,
  GetReadinessApiArg,
  GetReadinessApiResponse,
  RequestSignInCodeApiArg,
  RequestSignInCodeApiResponse,
  VerifySignInCodeApiArg,
  VerifySignInCodeApiResponse,
  RefreshSessionApiArg,
  RefreshSessionApiResponse,
  SignOutApiArg,
  SignOutApiResponse,
  SignOutAllDevicesApiArg,
  SignOutAllDevicesApiResponse,
  GetPatientApiArg,
  GetPatientApiResponse,
  SaveProfileApiArg,
  SaveProfileApiResponse,
  DeleteAccountApiArg,
  DeleteAccountApiResponse,
  SaveLocaleApiArg,
  SaveLocaleApiResponse,
  GetDeletionSummaryApiArg,
  GetDeletionSummaryApiResponse,
  ListDependentsApiArg,
  ListDependentsApiResponse,
  CreateDependentApiArg,
  CreateDependentApiResponse,
  UpdateDependentApiArg,
  UpdateDependentApiResponse,
  DeleteDependentApiArg,
  DeleteDependentApiResponse,
  ListStudiesApiArg,
  ListStudiesApiResponse,
  ListBranchesApiArg,
  ListBranchesApiResponse,
  GetGuideApiArg,
  GetGuideApiResponse,
  ListOrdersApiArg,
  ListOrdersApiResponse,
  GetOrderApiArg,
  GetOrderApiResponse,
  LinkOrderApiArg,
  LinkOrderApiResponse,
  CreateGuestSessionApiArg,
  CreateGuestSessionApiResponse,
  GetFileLinkApiArg,
  GetFileLinkApiResponse,
  GetAnalyteHistoryApiArg,
  GetAnalyteHistoryApiResponse,
  ListDoctorLinksApiArg,
  ListDoctorLinksApiResponse,
  CreateDoctorLinkApiArg,
  CreateDoctorLinkApiResponse,
  RevokeDoctorLinkApiArg,
  RevokeDoctorLinkApiResponse,
  ListAccessLogApiArg,
  ListAccessLogApiResponse,
  ListPurchasesApiArg,
  ListPurchasesApiResponse,
  CreatePurchaseApiArg,
  CreatePurchaseApiResponse,
  GetPurchaseApiArg,
  GetPurchaseApiResponse,
  GetSavedBillingDetailsApiArg,
  GetSavedBillingDetailsApiResponse,
  ListInvoicesApiArg,
  ListInvoicesApiResponse,
  ListBookingBranchesApiArg,
  ListBookingBranchesApiResponse,
  GetAvailabilityApiArg,
  GetAvailabilityApiResponse,
  ListAppointmentsApiArg,
  ListAppointmentsApiResponse,
  CreateAppointmentApiArg,
  CreateAppointmentApiResponse,
  GetAppointmentApiArg,
  GetAppointmentApiResponse,
  RescheduleAppointmentApiArg,
  RescheduleAppointmentApiResponse,
  CancelAppointmentApiArg,
  CancelAppointmentApiResponse,
  ListNotificationsApiArg,
  ListNotificationsApiResponse,
  MarkNotificationsReadApiArg,
  MarkNotificationsReadApiResponse,
  GetNotificationSettingsApiArg,
  GetNotificationSettingsApiResponse,
  SaveNotificationSettingsApiArg,
  SaveNotificationSettingsApiResponse,
  RegisterDeviceTokenApiArg,
  RegisterDeviceTokenApiResponse,
} from './types.generated';
import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
      query: () => ({url: `/healthz`}),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({url: `/readyz`}),
    }),
    requestSignInCode: build.mutation<
      RequestSignInCodeApiResponse,
      RequestSignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg.signInCodeRequest,
      }),
    }),
    verifySignInCode: build.mutation<
      VerifySignInCodeApiResponse,
      VerifySignInCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/verify-code`,
        method: 'POST',
        body: queryArg.signInCodeVerification,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/auth/sign-out`, method: 'POST'}),
    }),
    signOutAllDevices: build.mutation<
      SignOutAllDevicesApiResponse,
      SignOutAllDevicesApiArg
    >({
      query: () => ({url: `/auth/sign-out-all`, method: 'POST'}),
    }),
    getPatient: build.query<GetPatientApiResponse, GetPatientApiArg>({
      query: () => ({url: `/me`}),
    }),
    saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PUT',
        body: queryArg.profileInput,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    saveLocale: build.mutation<SaveLocaleApiResponse, SaveLocaleApiArg>({
      query: queryArg => ({
        url: `/me/locale`,
        method: 'PUT',
        body: queryArg.localeInput,
      }),
    }),
    getDeletionSummary: build.query<
      GetDeletionSummaryApiResponse,
      GetDeletionSummaryApiArg
    >({
      query: () => ({url: `/me/deletion-summary`}),
    }),
    listDependents: build.query<
      ListDependentsApiResponse,
      ListDependentsApiArg
    >({
      query: () => ({url: `/dependents`}),
    }),
    createDependent: build.mutation<
      CreateDependentApiResponse,
      CreateDependentApiArg
    >({
      query: queryArg => ({
        url: `/dependents`,
        method: 'POST',
        body: queryArg.dependentInput,
      }),
    }),
    updateDependent: build.mutation<
      UpdateDependentApiResponse,
      UpdateDependentApiArg
    >({
      query: queryArg => ({
        url: `/dependents/${encodeURIComponent(String(queryArg.dependentId))}`,
        method: 'PUT',
        body: queryArg.dependentInput,
      }),
    }),
    deleteDependent: build.mutation<
      DeleteDependentApiResponse,
      DeleteDependentApiArg
    >({
      query: queryArg => ({
        url: `/dependents/${encodeURIComponent(String(queryArg.dependentId))}`,
        method: 'DELETE',
      }),
    }),
    listStudies: build.query<ListStudiesApiResponse, ListStudiesApiArg>({
      query: () => ({url: `/studies`}),
    }),
    listBranches: build.query<ListBranchesApiResponse, ListBranchesApiArg>({
      query: () => ({url: `/branches`}),
    }),
    getGuide: build.query<GetGuideApiResponse, GetGuideApiArg>({
      query: () => ({url: `/guide`}),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        params: {
          personId: queryArg.personId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
      }),
    }),
    linkOrder: build.mutation<LinkOrderApiResponse, LinkOrderApiArg>({
      query: queryArg => ({
        url: `/order-links`,
        method: 'POST',
        body: queryArg.orderLinkInput,
      }),
    }),
    createGuestSession: build.mutation<
      CreateGuestSessionApiResponse,
      CreateGuestSessionApiArg
    >({
      query: queryArg => ({
        url: `/quick-results`,
        method: 'POST',
        body: queryArg.quickResultsInput,
      }),
    }),
    getFileLink: build.query<GetFileLinkApiResponse, GetFileLinkApiArg>({
      query: queryArg => ({
        url: `/files/${encodeURIComponent(String(queryArg.key))}`,
      }),
    }),
    getAnalyteHistory: build.query<
      GetAnalyteHistoryApiResponse,
      GetAnalyteHistoryApiArg
    >({
      query: queryArg => ({
        url: `/analyte-history`,
        params: {
          personId: queryArg.personId,
          analyteCode: queryArg.analyteCode,
        },
      }),
    }),
    listDoctorLinks: build.query<
      ListDoctorLinksApiResponse,
      ListDoctorLinksApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(
          String(queryArg.orderId),
        )}/doctor-links`,
      }),
    }),
    createDoctorLink: build.mutation<
      CreateDoctorLinkApiResponse,
      CreateDoctorLinkApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(
          String(queryArg.orderId),
        )}/doctor-links`,
        method: 'POST',
        body: queryArg.doctorLinkInput,
      }),
    }),
    revokeDoctorLink: build.mutation<
      RevokeDoctorLinkApiResponse,
      RevokeDoctorLinkApiArg
    >({
      query: queryArg => ({
        url: `/doctor-links/${encodeURIComponent(String(queryArg.linkId))}`,
        method: 'DELETE',
      }),
    }),
    listAccessLog: build.query<ListAccessLogApiResponse, ListAccessLogApiArg>({
      query: queryArg => ({
        url: `/access-log`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listPurchases: build.query<ListPurchasesApiResponse, ListPurchasesApiArg>({
      query: queryArg => ({
        url: `/purchases`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPurchase: build.mutation<
      CreatePurchaseApiResponse,
      CreatePurchaseApiArg
    >({
      query: queryArg => ({
        url: `/purchases`,
        method: 'POST',
        body: queryArg.purchaseInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getPurchase: build.query<GetPurchaseApiResponse, GetPurchaseApiArg>({
      query: queryArg => ({
        url: `/purchases/${encodeURIComponent(String(queryArg.purchaseId))}`,
      }),
    }),
    getSavedBillingDetails: build.query<
      GetSavedBillingDetailsApiResponse,
      GetSavedBillingDetailsApiArg
    >({
      query: () => ({url: `/billing-details`}),
    }),
    listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
      query: queryArg => ({
        url: `/invoices`,
        params: {
          orderId: queryArg.orderId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listBookingBranches: build.query<
      ListBookingBranchesApiResponse,
      ListBookingBranchesApiArg
    >({
      query: queryArg => ({
        url: `/booking-branches`,
        params: {
          studyIds: queryArg.studyIds,
        },
      }),
    }),
    getAvailability: build.query<
      GetAvailabilityApiResponse,
      GetAvailabilityApiArg
    >({
      query: queryArg => ({
        url: `/branches/${encodeURIComponent(
          String(queryArg.branchId),
        )}/availability`,
      }),
    }),
    listAppointments: build.query<
      ListAppointmentsApiResponse,
      ListAppointmentsApiArg
    >({
      query: queryArg => ({
        url: `/appointments`,
        params: {
          period: queryArg.period,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAppointment: build.mutation<
      CreateAppointmentApiResponse,
      CreateAppointmentApiArg
    >({
      query: queryArg => ({
        url: `/appointments`,
        method: 'POST',
        body: queryArg.appointmentInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getAppointment: build.query<
      GetAppointmentApiResponse,
      GetAppointmentApiArg
    >({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(
          String(queryArg.appointmentId),
        )}`,
      }),
    }),
    rescheduleAppointment: build.mutation<
      RescheduleAppointmentApiResponse,
      RescheduleAppointmentApiArg
    >({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(
          String(queryArg.appointmentId),
        )}`,
        method: 'PATCH',
        body: queryArg.rescheduleInput,
      }),
    }),
    cancelAppointment: build.mutation<
      CancelAppointmentApiResponse,
      CancelAppointmentApiArg
    >({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(
          String(queryArg.appointmentId),
        )}`,
        method: 'DELETE',
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.notificationSelection,
      }),
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({url: `/notification-settings`}),
    }),
    saveNotificationSettings: build.mutation<
      SaveNotificationSettingsApiResponse,
      SaveNotificationSettingsApiArg
    >({
      query: queryArg => ({
        url: `/notification-settings`,
        method: 'PUT',
        body: queryArg.notificationSettings,
      }),
    }),
    registerDeviceToken: build.mutation<
      RegisterDeviceTokenApiResponse,
      RegisterDeviceTokenApiArg
    >({
      query: queryArg => ({
        url: `/device-tokens`,
        method: 'POST',
        body: queryArg.deviceToken,
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as api};
export const {
  useGetLivenessQuery,
  useGetReadinessQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useSignOutAllDevicesMutation,
  useGetPatientQuery,
  useSaveProfileMutation,
  useDeleteAccountMutation,
  useSaveLocaleMutation,
  useGetDeletionSummaryQuery,
  useListDependentsQuery,
  useCreateDependentMutation,
  useUpdateDependentMutation,
  useDeleteDependentMutation,
  useListStudiesQuery,
  useListBranchesQuery,
  useGetGuideQuery,
  useListOrdersQuery,
  useGetOrderQuery,
  useLinkOrderMutation,
  useCreateGuestSessionMutation,
  useGetFileLinkQuery,
  useGetAnalyteHistoryQuery,
  useListDoctorLinksQuery,
  useCreateDoctorLinkMutation,
  useRevokeDoctorLinkMutation,
  useListAccessLogQuery,
  useListPurchasesQuery,
  useCreatePurchaseMutation,
  useGetPurchaseQuery,
  useGetSavedBillingDetailsQuery,
  useListInvoicesQuery,
  useListBookingBranchesQuery,
  useGetAvailabilityQuery,
  useListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useRescheduleAppointmentMutation,
  useCancelAppointmentMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useSaveNotificationSettingsMutation,
  useRegisterDeviceTokenMutation,
} = injectedRtkApi;
