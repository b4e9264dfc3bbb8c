// Generated from server/api/openapi.yaml by `npm run generate:api`. Do not edit.

export type GetLivenessApiResponse =
  /** status 200 The server is healthy. */ Health;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 The server is healthy. */ Health;
export type GetReadinessApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 The new session. */ SignInResult;
export type VerifySignInCodeApiArg = {
  signInCodeVerification: SignInCodeVerification;
};
export type RefreshSessionApiResponse =
  /** status 200 The new tokens. */ TokenPair;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutAllDevicesApiResponse = unknown;
export type SignOutAllDevicesApiArg = void;
export type GetPatientApiResponse = /** status 200 The patient. */ Patient;
export type GetPatientApiArg = void;
export type SaveProfileApiResponse = /** status 200 The patient. */ Patient;
export type SaveProfileApiArg = {
  profileInput: ProfileInput;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type SaveLocaleApiResponse = unknown;
export type SaveLocaleApiArg = {
  localeInput: LocaleInput;
};
export type GetDeletionSummaryApiResponse =
  /** status 200 The counts. */ DeletionSummary;
export type GetDeletionSummaryApiArg = void;
export type ListDependentsApiResponse =
  /** status 200 At most 5 dependents. */ Dependent[];
export type ListDependentsApiArg = void;
export type CreateDependentApiResponse =
  /** status 201 The dependent. */ Dependent;
export type CreateDependentApiArg = {
  dependentInput: DependentInput;
};
export type UpdateDependentApiResponse =
  /** status 200 The dependent. */ Dependent;
export type UpdateDependentApiArg = {
  dependentId: string;
  dependentInput: DependentInput;
};
export type DeleteDependentApiResponse = unknown;
export type DeleteDependentApiArg = {
  dependentId: string;
};
export type ListStudiesApiResponse =
  /** status 200 The catalog, with an `ETag` header. */ Study[];
export type ListStudiesApiArg = void;
export type ListBranchesApiResponse =
  /** status 200 The branches, with an `ETag` header. */ Branch[];
export type ListBranchesApiArg = void;
export type GetGuideApiResponse =
  /** status 200 The guide, with an `ETag` header. */ Guide;
export type GetGuideApiArg = void;
export type ListOrdersApiResponse = /** status 200 One page. */ OrderPage;
export type ListOrdersApiArg = {
  personId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type GetOrderApiResponse = /** status 200 The order. */ Order;
export type GetOrderApiArg = {
  orderId: LabIdentifier;
};
export type LinkOrderApiResponse =
  /** status 200 The linked order. */ OrderSummary;
export type LinkOrderApiArg = {
  orderLinkInput: OrderLinkInput;
};
export type CreateGuestSessionApiResponse =
  /** status 200 The guest session. */ GuestSession;
export type CreateGuestSessionApiArg = {
  quickResultsInput: QuickResultsInput;
};
export type GetFileLinkApiResponse = /** status 200 The link. */ FileLink;
export type GetFileLinkApiArg = {
  key: FileKey;
};
export type GetAnalyteHistoryApiResponse =
  /** status 200 The history. */ AnalyteHistory;
export type GetAnalyteHistoryApiArg = {
  personId: string;
  analyteCode: string;
};
export type ListDoctorLinksApiResponse =
  /** status 200 The links, without their URLs. */ DoctorLink[];
export type ListDoctorLinksApiArg = {
  orderId: LabIdentifier;
};
export type CreateDoctorLinkApiResponse =
  /** status 201 The link. Its URL is returned only here. */ CreatedDoctorLink;
export type CreateDoctorLinkApiArg = {
  orderId: LabIdentifier;
  doctorLinkInput: DoctorLinkInput;
};
export type RevokeDoctorLinkApiResponse = unknown;
export type RevokeDoctorLinkApiArg = {
  linkId: string;
};
export type ListAccessLogApiResponse =
  /** status 200 One page. */ AccessLogPage;
export type ListAccessLogApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListPurchasesApiResponse = /** status 200 One page. */ PurchasePage;
export type ListPurchasesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type CreatePurchaseApiResponse =
  /** status 201 The purchase. */ Purchase;
export type CreatePurchaseApiArg = {
  /** A repeat with the same key and body returns the first result. Another body answers 409 `idempotency_key_reused`. */
  'Idempotency-Key': string;
  purchaseInput: PurchaseInput;
};
export type GetPurchaseApiResponse = /** status 200 The purchase. */ Purchase;
export type GetPurchaseApiArg = {
  purchaseId: string;
};
export type GetSavedBillingDetailsApiResponse =
  /** status 200 The saved data, if any. */ SavedBillingDetails;
export type GetSavedBillingDetailsApiArg = void;
export type ReceivePaymentEventApiResponse = unknown;
export type ReceivePaymentEventApiArg = {
  paymentEvent: PaymentEvent;
};
export type ListInvoicesApiResponse = /** status 200 One page. */ InvoicePage;
export type ListInvoicesApiArg = {
  /** Keeps only the invoices of this order. */
  orderId?: LabIdentifier;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type ListBookingBranchesApiResponse =
  /** status 200 The branch IDs. */ string[];
export type ListBookingBranchesApiArg = {
  studyIds: StudyIds;
};
export type GetAvailabilityApiResponse =
  /** status 200 The days, starting with today in the branch's time zone. */ Availability;
export type GetAvailabilityApiArg = {
  branchId: LabIdentifier;
};
export type ListAppointmentsApiResponse =
  /** status 200 One page. The default period is `upcoming`. */ AppointmentPage;
export type ListAppointmentsApiArg = {
  period?: AppointmentPeriod;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type CreateAppointmentApiResponse =
  /** status 201 The appointment. */ Appointment;
export type CreateAppointmentApiArg = {
  /** A repeat with the same key and body returns the first result. Another body answers 409 `idempotency_key_reused`. */
  'Idempotency-Key': string;
  appointmentInput: AppointmentInput;
};
export type GetAppointmentApiResponse =
  /** status 200 The appointment. */ Appointment;
export type GetAppointmentApiArg = {
  appointmentId: string;
};
export type RescheduleAppointmentApiResponse =
  /** status 200 The appointment. */ Appointment;
export type RescheduleAppointmentApiArg = {
  appointmentId: string;
  rescheduleInput: RescheduleInput;
};
export type CancelAppointmentApiResponse = unknown;
export type CancelAppointmentApiArg = {
  appointmentId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 One page. */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationSelection: NotificationSelection;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 The settings. */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type SaveNotificationSettingsApiResponse =
  /** status 200 The settings. */ NotificationSettings;
export type SaveNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
  deviceToken: DeviceToken;
};
export type PublishLabProfileApiResponse = unknown;
export type PublishLabProfileApiArg = {
  labProfile: LabProfile;
};
export type PublishStudyApiResponse = unknown;
export type PublishStudyApiArg = {
  studyId: LabIdentifier;
  studyInput: StudyInput;
};
export type PublishBranchApiResponse = unknown;
export type PublishBranchApiArg = {
  branchId: LabIdentifier;
  branchInput: BranchInput;
};
export type PublishArticleApiResponse = unknown;
export type PublishArticleApiArg = {
  articleId: LabIdentifier;
  guideArticleInput: GuideArticleInput;
};
export type DeleteArticleApiResponse = unknown;
export type DeleteArticleApiArg = {
  articleId: LabIdentifier;
};
export type CreateFileUploadApiResponse =
  /** status 201 The upload link. */ FileUpload;
export type CreateFileUploadApiArg = {
  fileUploadInput: FileUploadInput;
};
export type PublishOrderApiResponse =
  /** status 200 The stored revision. */ PublishedOrder;
export type PublishOrderApiArg = {
  orderId: LabIdentifier;
  orderInput: OrderInput;
};
export type UnlinkOrderApiResponse = unknown;
export type UnlinkOrderApiArg = {
  orderId: LabIdentifier;
};
export type ReissueAccessCodeApiResponse = unknown;
export type ReissueAccessCodeApiArg = {
  orderId: LabIdentifier;
  accessCodeInput: AccessCodeInput;
};
export type ListLabPurchasesApiResponse =
  /** status 200 One page. */ VoucherPage;
export type ListLabPurchasesApiArg = {
  paidSince?: string;
  /** Keeps only the purchases that the lab must refund. */
  refundDue?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type GetVoucherApiResponse =
  /** status 200 The purchase and its units. */ Voucher;
export type GetVoucherApiArg = {
  folio: FolioText;
};
export type RedeemUnitsApiResponse =
  /** status 200 The purchase and its units. */ Voucher;
export type RedeemUnitsApiArg = {
  folio: FolioText;
  /** A repeat with the same key and body returns the first result. Another body answers 409 `idempotency_key_reused`. */
  'Idempotency-Key': string;
  redemptionInput: RedemptionInput;
};
export type RecordRefundApiResponse =
  /** status 200 The purchase and its units. */ Voucher;
export type RecordRefundApiArg = {
  folio: FolioText;
};
export type PublishInvoiceApiResponse = unknown;
export type PublishInvoiceApiArg = {
  invoiceId: LabIdentifier;
  invoiceInput: InvoiceInput;
};
export type ListLabAppointmentsApiResponse =
  /** status 200 One page. */ LabAppointmentPage;
export type ListLabAppointmentsApiArg = {
  branchId: LabIdentifier;
  date: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 20 when absent. */
  limit?: number;
};
export type RecordAttendanceApiResponse = unknown;
export type RecordAttendanceApiArg = {
  appointmentId: string;
  attendanceInput: AttendanceInput;
};
export type Health = {
  status: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'request_too_large'
  | 'unauthorized'
  | 'not_found'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'idempotency_key_reused'
  | 'invalid_sign_in_code'
  | 'sign_in_code_expired'
  | 'profile_required'
  | 'dependent_limit_reached'
  | 'dependent_has_appointments'
  | 'invalid_folio_or_code'
  | 'folio_locked'
  | 'folio_in_use'
  | 'birth_date_mismatch'
  | 'order_already_linked'
  | 'stale_revision'
  | 'revision_conflict'
  | 'invalid_file'
  | 'result_not_ready'
  | 'doctor_link_limit_reached'
  | 'price_changed'
  | 'payment_unavailable'
  | 'purchase_not_paid'
  | 'purchase_expired'
  | 'unit_unavailable'
  | 'slot_full'
  | 'slot_unavailable'
  | 'slot_already_booked'
  | 'study_unavailable'
  | 'appointment_limit_reached'
  | 'appointment_not_booked'
  | 'change_deadline_passed';
export type Amount = string;
export type PriceChange = {
  studyId: string;
  previousPriceMXN: Amount;
  /** Absent when the study is no longer sold. */
  currentPriceMXN?: Amount;
};
export type Problem = {
  title: string;
  status: number;
  /** Technical English for developers; never shown to patients. */
  detail: string;
  errorCode: ErrorCode;
  /** The invalid field or parameter, such as `studies.0.status`. */
  field?: string;
  /** The same value as the `Retry-After` header. */
  retryAfterSeconds?: number;
  priceChanges?: PriceChange[];
};
export type EmailText = string;
export type Locale = 'es' | 'en';
export type SignInCodeRequest = {
  email: EmailText;
  locale?: Locale;
};
export type Sex = 'F' | 'M' | 'X';
export type Patient = {
  id: string;
  email: string;
  locale: Locale;
  hasProfile: boolean;
  fullName?: string;
  birthDate?: string;
  sex?: Sex;
  /** E.164. */
  phone?: string;
  rfc?: string;
  privacyNoticeVersion?: string;
  privacyConsentAt?: string;
  createdAt: string;
};
export type SignInResult = {
  accessToken: string;
  refreshToken: string;
  patient: Patient;
};
export type CodeText = string;
export type SignInCodeVerification = {
  email: EmailText;
  code: CodeText;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type PersonName = string;
export type RfcText = string;
export type ProfileInput = {
  fullName: PersonName;
  birthDate: string;
  sex: Sex;
  /** A Mexican number in any usual form, or an international one with `+`. */
  phone: string;
  rfc?: RfcText;
  /** The version of the privacy notice that the patient accepted. Required the first time. */
  privacyNoticeVersion?: string;
};
export type LocaleInput = {
  locale: Locale;
};
export type DeletionSummary = {
  unusedUnitCount: number;
  futureAppointmentCount: number;
  orderCount: number;
  dependentCount: number;
};
export type Relation =
  | 'child'
  | 'partner'
  | 'parent'
  | 'sibling'
  | 'grandparent'
  | 'other';
export type Dependent = {
  id: string;
  fullName: string;
  birthDate: string;
  sex: Sex;
  relation: Relation;
};
export type DependentInput = {
  fullName: PersonName;
  birthDate: string;
  sex: Sex;
  relation: Relation;
};
export type StudyCategory =
  | 'blood'
  | 'urine'
  | 'imaging'
  | 'cardiology'
  | 'gynecology'
  | 'packages';
export type RestrictionKind =
  | 'food'
  | 'water'
  | 'alcohol'
  | 'medication'
  | 'exercise'
  | 'hygiene'
  | 'clothing'
  | 'documents'
  | 'timing'
  | 'other';
export type Restriction = {
  kind: RestrictionKind;
  title: string;
  detail?: string;
};
export type Restrictions = Restriction[];
export type LabIdentifier = string;
export type StudyTranslation = {
  name?: string;
  description?: string;
  sampleType?: string;
  preparation?: string;
  restrictions?: Restrictions;
};
export type StudyInput = {
  name: string;
  category: StudyCategory;
  description: string;
  sampleType: string;
  /** Instructions beyond `fastingHours` and `restrictions`. */
  preparation?: string;
  fastingHours?: number;
  restrictions?: Restrictions;
  turnaroundDays: number;
  priceMXN: Amount;
  requiresAppointment: boolean;
  active: boolean;
  /** Studies with a rank lead the catalog in ascending order. The rest follow by name. */
  featuredRank?: number;
  synonyms?: string[];
  /** The studies that a package contains. */
  includedStudyIds?: LabIdentifier[];
  english?: StudyTranslation;
};
export type Study = {
  id: string;
} & StudyInput;
export type ClockTime = string;
export type DayHours = {
  open: ClockTime;
  close: ClockTime;
};
export type WeeklyHours = {
  monday?: DayHours;
  tuesday?: DayHours;
  wednesday?: DayHours;
  thursday?: DayHours;
  friday?: DayHours;
  saturday?: DayHours;
  sunday?: DayHours;
};
export type BranchInput = {
  name: string;
  lat: number;
  lng: number;
  address: string;
  city: string;
  /** An IANA name. */
  timeZone: string;
  hours: WeeklyHours;
  /** The study categories that the branch provides. It provides a package when it provides all its studies. */
  services: StudyCategory[];
  /** Studies within `services` that the branch does not provide. */
  excludedStudyIds?: LabIdentifier[];
  phone: string;
  /** Appointments per 15-minute slot. */
  slotCapacity: number;
  closedDates?: string[];
  active: boolean;
};
export type Branch = {
  id: string;
} & BranchInput;
export type GuideArticleText = {
  title: string;
  topic: string;
  summary?: string;
  /** HTML. */
  body: string;
  source: string;
};
export type GuideArticleInput = GuideArticleText & {
  english?: GuideArticleText;
  relatedStudyIds?: LabIdentifier[];
};
export type GuideArticle = {
  id: string;
  updatedAt: string;
} & GuideArticleInput;
export type CertificationText = {
  name: string;
  issuer: string;
  description?: string;
};
export type CertificationScope = 'national' | 'international';
export type Certification = CertificationText & {
  scope: CertificationScope;
  validUntil?: string;
  english?: CertificationText;
};
export type LabProfile = {
  name: string;
  phone: string;
  email: EmailText;
  address?: string;
  certifications: Certification[];
};
export type Guide = {
  articles: GuideArticle[];
  labProfile?: LabProfile;
};
export type OrderHeader = {
  id: string;
  folio: string;
  /** Absent for a guest. */
  forPersonId?: string;
  personName: string;
  branchId: string;
  branchName: string;
  /** The branch's time zone. */
  timeZone: string;
  date: string;
};
export type StudyStatus =
  | 'registered'
  | 'sample_taken'
  | 'in_process'
  | 'validated'
  | 'delivered'
  | 'sample_rejected'
  | 'cancelled'
  | 'withdrawn';
export type OrderStudySummary = {
  studyId: string;
  name: string;
  englishName?: string;
  status: StudyStatus;
  correctedAt?: string;
};
export type OrderSummary = OrderHeader & {
  studies: OrderStudySummary[];
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor?: string;
};
export type StatusChange = {
  status: StudyStatus;
  changedAt: string;
};
export type FileKey = string;
export type Modality = 'xray' | 'mammogram' | 'ecg' | 'colposcopy';
export type ImageItem = {
  key: FileKey;
  modality: Modality;
  width: number;
  height: number;
  /** The projection or view, such as "CC derecha". */
  label?: string;
  reportText?: string;
};
export type ValueFlag =
  | 'normal'
  | 'low'
  | 'high'
  | 'critical_low'
  | 'critical_high'
  | 'abnormal';
export type ResultValueInput = {
  analyteCode: string;
  name: string;
  /** Shown unchanged. */
  valueText: string;
  unit?: string;
  /** Shown unchanged, such as "70-99" or "<150". */
  referenceRange?: string;
  flag?: ValueFlag;
};
export type RangeBound = {
  value: number;
  /** The number as the lab wrote it. */
  text: string;
};
export type ResultValue = ResultValueInput & {
  /** Present when `valueText` is a number or a bound such as ">1000". */
  numericValue?: number;
  /** True when `valueText` is a bound. */
  isInexact?: boolean;
  rangeLow?: RangeBound;
  rangeHigh?: RangeBound;
};
export type OrderStudy = OrderStudySummary & {
  updatedAt: string;
  statusHistory: StatusChange[];
  statusNote?: string;
  estimatedReadyAt?: string;
  resultFileKey?: string;
  imageSeries: ImageItem[];
  values: ResultValue[];
};
export type Order = OrderHeader & {
  branchPhone: string;
  studies: OrderStudy[];
};
export type FolioText = string;
export type QuickResultsInput = {
  folio: FolioText;
  accessCode: CodeText;
};
export type OrderLinkInput = QuickResultsInput & {
  forPersonId: string;
};
export type GuestSession = {
  guestToken: string;
  orderId: string;
  expiresAt: string;
};
export type FileContentType =
  | 'application/pdf'
  | 'application/xml'
  | 'image/jpeg'
  | 'image/png';
export type FileLink = {
  url: string;
  contentType: FileContentType;
  expiresAt: string;
};
export type AnalytePoint = {
  orderId: string;
  studyId: string;
  date: string;
  /** The branch's time zone. */
  timeZone: string;
  value: ResultValue;
};
export type AnalyteSeries = {
  unit?: string;
  /** Newest first. */
  points: AnalytePoint[];
};
export type AnalyteHistory = {
  /** The series with the newest value comes first. */
  series: AnalyteSeries[];
};
export type DoctorLinkStatus = 'active' | 'expired' | 'revoked';
export type DoctorLink = {
  id: string;
  status: DoctorLinkStatus;
  studyIds: string[];
  createdAt: string;
  expiresAt: string;
  openingCount: number;
  lastOpenedAt?: string;
};
export type CreatedDoctorLink = DoctorLink & {
  url: string;
};
export type DoctorLinkInput = {
  validDays: 1 | 7 | 30;
};
export type Viewer = 'owner' | 'guest' | 'doctor_link';
export type AccessLogEntry = {
  id: string;
  orderId: string;
  folio: string;
  personName: string;
  viewer: Viewer;
  openedAt: string;
};
export type AccessLogPage = {
  items: AccessLogEntry[];
  nextCursor?: string;
};
export type PurchaseItem = {
  studyId: string;
  name: string;
  englishName?: string;
  forPersonId: string;
  personName: string;
  quantity: number;
  unitPriceMXN: Amount;
  /** Units that are neither redeemed nor void. */
  remainingUnitCount: number;
  /** Remaining units that no appointment reserves. */
  bookableUnitCount: number;
};
export type PurchaseStatus =
  | 'pending'
  | 'paid'
  | 'failed'
  | 'refunded'
  | 'used';
export type PaymentFailureReason =
  | 'card_declined'
  | 'insufficient_funds'
  | 'expired_card'
  | 'timed_out';
export type Purchase = {
  id: string;
  folio: string;
  items: PurchaseItem[];
  totalMXN: Amount;
  status: PurchaseStatus;
  failureReason?: PaymentFailureReason;
  paymentRef?: string;
  /** The hosted card page, while the purchase is pending. */
  paymentUrl?: string;
  /** When a pending purchase fails. */
  paymentDeadline?: string;
  wantsInvoice: boolean;
  /** True when the payment was confirmed late and its retry was paid too. */
  isRefundDue: boolean;
  createdAt: string;
  paidAt?: string;
  /** 90 days after `paidAt`. */
  expiresAt?: string;
};
export type PurchasePage = {
  items: Purchase[];
  nextCursor?: string;
};
export type PurchaseItemInput = {
  studyId: LabIdentifier;
  forPersonId: string;
  quantity: number;
  /** The price that the patient saw. */
  unitPriceMXN: Amount;
};
export type TaxRegime =
  | '601'
  | '603'
  | '605'
  | '606'
  | '607'
  | '608'
  | '610'
  | '611'
  | '612'
  | '614'
  | '615'
  | '616'
  | '620'
  | '621'
  | '622'
  | '623'
  | '624'
  | '625'
  | '626';
export type CfdiUse = 'D01' | 'G03' | 'S01';
export type BillingDetails = {
  rfc: RfcText;
  legalName: string;
  /** 5 digits. */
  postalCode: string;
  taxRegime: TaxRegime;
  cfdiUse: CfdiUse;
};
export type PurchaseInput = {
  items: PurchaseItemInput[];
  wantsInvoice: boolean;
  billingDetails?: BillingDetails;
  locale?: Locale;
};
export type SavedBillingDetails = {
  billingDetails?: BillingDetails;
};
export type PaymentEvent = {
  sessionId: string;
};
export type Invoice = {
  id: string;
  purchaseId?: string;
  orderId?: string;
  folio: string;
  uuidFiscal: string;
  totalMXN: Amount;
  issuedAt: string;
  pdfKey: string;
  xmlKey: string;
};
export type InvoicePage = {
  items: Invoice[];
  nextCursor?: string;
};
export type StudyIds = LabIdentifier[];
export type Slot = {
  start: string;
  isFree: boolean;
};
export type AvailabilityDay = {
  date: string;
  /** Empty when the branch is closed. */
  slots: Slot[];
};
export type Availability = {
  timeZone: string;
  days: AvailabilityDay[];
};
export type AppointmentStatus = 'booked' | 'cancelled' | 'attended' | 'no_show';
export type NotificationEvent =
  | 'sample_taken'
  | 'in_process'
  | 'sample_rejected'
  | 'study_cancelled'
  | 'result_ready'
  | 'result_corrected'
  | 'result_withdrawn'
  | 'reminder_day_before'
  | 'reminder_two_hours_before'
  | 'reminder_fasting'
  | 'payment_confirmed'
  | 'payment_refunded';
export type Reminder = {
  /** Also the ID of the notification that this reminder becomes. */
  id: string;
  event: NotificationEvent;
  dueAt: string;
};
export type Appointment = {
  id: string;
  forPersonId: string;
  personName: string;
  branchId: string;
  branch: Branch;
  studyIds: string[];
  studies: Study[];
  slotStart: string;
  status: AppointmentStatus;
  isPaid: boolean;
  purchaseId?: string;
  purchaseFolio?: string;
  purchaseExpiresAt?: string;
  /** The last instant at which it can be cancelled or moved. */
  changeDeadline: string;
  /** The reminders that are not yet due. */
  reminders: Reminder[];
};
export type AppointmentPage = {
  items: Appointment[];
  nextCursor?: string;
};
export type AppointmentPeriod = 'upcoming' | 'past';
export type AppointmentInput = {
  forPersonId: string;
  branchId: LabIdentifier;
  studyIds: StudyIds;
  /** A paid purchase with a free unit of each study for the person. */
  purchaseId?: string;
  slotStart: string;
};
export type RescheduleInput = {
  slotStart: string;
  branchId?: LabIdentifier;
};
export type NotificationType =
  | 'status'
  | 'result_ready'
  | 'reminder'
  | 'payment';
export type Notification = {
  id: string;
  type: NotificationType;
  event: NotificationEvent;
  /** The ID of the order, appointment or purchase. */
  targetRef: string;
  /** The study within the order, for `status` and `result_ready`. */
  studyId?: string;
  personName?: string;
  read: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  unreadCount: number;
  nextCursor?: string;
};
export type NotificationSelection = {
  /** When absent, every notification. */
  ids?: string[];
};
export type NotificationSettings = {
  status: boolean;
  resultReady: boolean;
  reminder: boolean;
  payment: boolean;
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceToken = {
  /** The installation's UUID. */
  token: string;
  platform: DevicePlatform;
};
export type FileUpload = {
  key: string;
  /** Accepts one `PUT` of the content. */
  url: string;
  /** The headers that the `PUT` must carry. */
  headers: {
    [key: string]: string;
  };
  expiresAt: string;
};
export type FileUploadInput = {
  contentType: FileContentType;
  byteCount: number;
};
export type PublishedOrder = {
  id: string;
  revision: number;
  /** Whether the order belongs to an account. */
  isLinked: boolean;
};
export type OrderStudyInput = {
  studyId: LabIdentifier;
  status: StudyStatus;
  /** When the study reached `status`. Defaults to the time of the request. */
  updatedAt?: string;
  /** Text for the patient, such as why a sample was rejected. */
  statusNote?: string;
  /** Defaults to the order's date plus the study's `turnaroundDays`. */
  estimatedReadyAt?: string;
  resultFileKey?: FileKey;
  imageSeries?: ImageItem[];
  values?: ResultValueInput[];
};
export type OrderInput = {
  revision: number;
  folio: FolioText;
  /** Required when the order is created, and ignored afterwards. */
  accessCode?: CodeText;
  /** The account that owns the order. When absent an existing link is kept. */
  patientId?: string;
  /** The patient or one of their dependents. Defaults to the order's current person, or else to `patientId`. */
  forPersonId?: string;
  personName: PersonName;
  birthDate: string;
  branchId: LabIdentifier;
  date: string;
  studies: OrderStudyInput[];
};
export type AccessCodeInput = {
  accessCode: CodeText;
};
export type UnitStatus = 'available' | 'reserved' | 'redeemed' | 'void';
export type VoucherUnit = {
  id: string;
  studyId: string;
  forPersonId: string;
  personName: string;
  /** Absent once the person is deleted. */
  birthDate?: string;
  unitPriceMXN: Amount;
  status: UnitStatus;
  appointmentId?: string;
  redeemedAt?: string;
  redeemedBranchId?: string;
};
export type Voucher = {
  id: string;
  folio: string;
  /** Absent once the account is deleted. */
  patientId?: string;
  status: PurchaseStatus;
  totalMXN: Amount;
  paymentRef?: string;
  paidAt?: string;
  expiresAt?: string;
  wantsInvoice: boolean;
  billingDetails?: BillingDetails;
  isRefundDue: boolean;
  units: VoucherUnit[];
};
export type VoucherPage = {
  items: Voucher[];
  nextCursor?: string;
};
export type RedemptionInput = {
  branchId: LabIdentifier;
  unitIds: string[];
};
export type InvoiceInput = {
  patientId?: string;
  purchaseId?: string;
  orderId?: LabIdentifier;
  folio: string;
  uuidFiscal: string;
  totalMXN: Amount;
  issuedAt: string;
  pdfKey: FileKey;
  xmlKey: FileKey;
};
export type LabAppointment = {
  id: string;
  patientId?: string;
  forPersonId?: string;
  personName?: string;
  birthDate?: string;
  sex?: Sex;
  phone?: string;
  branchId: string;
  studyIds: string[];
  slotStart: string;
  status: AppointmentStatus;
  isPaid: boolean;
  purchaseFolio?: string;
};
export type LabAppointmentPage = {
  items: LabAppointment[];
  nextCursor?: string;
};
export type Attendance = 'attended' | 'no_show';
export type AttendanceInput = {
  status: Attendance;
};
