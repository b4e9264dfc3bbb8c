openapi: 3.0.3
info:
  title: Aclara API
  version: 0.1.0
  description: |
    The API behind the Aclara app, and the feed under `/lab` through which the laboratory's
    information system publishes its data.

    - Bodies are UTF-8 JSON. In a request, `null` is the same as an absent field and unknown fields
      are ignored.
    - Errors are RFC 9457 problem documents with a stable `errorCode`.
    - A resource that belongs to someone else answers 404.
    - Amounts are decimal strings in MXN, tax included.
servers:
  - url: /
security:
  - patientToken: []
tags:
  - name: health
  - name: auth
  - name: account
  - name: catalog
  - name: orders
  - name: sharing
  - name: purchases
  - name: invoices
  - name: appointments
  - name: notifications
  - name: payments
  - name: lab

paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process is running.
      tags: [health]
      security: []
      responses:
        '200': {$ref: '#/components/responses/HealthResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the server can reach PostgreSQL.
      tags: [health]
      security: []
      responses:
        '200': {$ref: '#/components/responses/HealthResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /auth/request-code:
    post:
      operationId: requestSignInCode
      summary: Emails a 6-digit sign-in code. The response is the same whether or not an account exists.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInCodeRequest'}
      responses:
        '204': {description: The code was sent.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /auth/verify-code:
    post:
      operationId: verifySignInCode
      summary: Exchanges a sign-in code for a session, creating the account on first use.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInCodeVerification'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The old one stays valid until its successor is used.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshRequest'}
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the current session.
      tags: [auth]
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /auth/sign-out-all:
    post:
      operationId: signOutAllDevices
      summary: Revokes every session of the account.
      tags: [auth]
      responses:
        '204': {description: The sessions are revoked.}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /me:
    get:
      operationId: getPatient
      summary: Returns the signed-in patient.
      tags: [account]
      responses:
        '200': {$ref: '#/components/responses/PatientResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    put:
      operationId: saveProfile
      summary: Completes or edits the profile.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileInput'}
      responses:
        '200': {$ref: '#/components/responses/PatientResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    delete:
      operationId: deleteAccount
      summary: Deletes the account. Orders, purchases and invoices stay with the lab, unlinked.
      tags: [account]
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /me/locale:
    put:
      operationId: saveLocale
      summary: Sets the language of the account's emails.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LocaleInput'}
      responses:
        '204': {description: The language is saved.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /me/deletion-summary:
    get:
      operationId: getDeletionSummary
      summary: Counts what deleting the account would forfeit.
      tags: [account]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeletionSummary'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /dependents:
    get:
      operationId: listDependents
      summary: Lists the account's dependents, oldest record first.
      tags: [account]
      responses:
        '200':
          description: At most 5 dependents.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/Dependent'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    post:
      operationId: createDependent
      summary: Adds a dependent. A sixth answers 409 `dependent_limit_reached`.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DependentInput'}
      responses:
        '201': {$ref: '#/components/responses/DependentResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /dependents/{dependentId}:
    parameters:
      - {name: dependentId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: updateDependent
      summary: Edits a dependent.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DependentInput'}
      responses:
        '200': {$ref: '#/components/responses/DependentResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    delete:
      operationId: deleteDependent
      summary: Deletes a dependent. One with future appointments answers 409 `dependent_has_appointments`.
      tags: [account]
      responses:
        '204': {description: The dependent is deleted.}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /studies:
    get:
      operationId: listStudies
      summary: Lists the active studies.
      tags: [catalog]
      security: []
      responses:
        '200':
          description: The catalog, with an `ETag` header.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/Study'}
        '304': {$ref: '#/components/responses/NotModifiedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /branches:
    get:
      operationId: listBranches
      summary: Lists the active branches.
      tags: [catalog]
      security: []
      responses:
        '200':
          description: The branches, with an `ETag` header.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/Branch'}
        '304': {$ref: '#/components/responses/NotModifiedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /guide:
    get:
      operationId: getGuide
      summary: Returns the health guide's articles and the lab's profile.
      tags: [catalog]
      security: []
      responses:
        '200':
          description: The guide, with an `ETag` header.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guide'}
        '304': {$ref: '#/components/responses/NotModifiedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /orders:
    get:
      operationId: listOrders
      summary: Lists the account's orders, newest first.
      tags: [orders]
      parameters:
        - {name: personId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /orders/{orderId}:
    parameters:
      - $ref: '#/components/parameters/OrderId'
    get:
      operationId: getOrder
      summary: Returns an order with its ready results. A response that holds a result is recorded in the access log.
      tags: [orders]
      security: [{patientToken: []}, {guestToken: []}]
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /order-links:
    post:
      operationId: linkOrder
      summary: Links an order to the account, for a person whose birth date matches the order's.
      tags: [orders]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderLinkInput'}
      responses:
        '200':
          description: The linked order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderSummary'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /quick-results:
    post:
      operationId: createGuestSession
      summary: Exchanges a folio and access code for a 30-minute token for that order.
      description: Five failures in 15 minutes lock the folio, with 429 `folio_locked` and `Retry-After`.
      tags: [orders]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QuickResultsInput'}
      responses:
        '200':
          description: The guest session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestSession'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /files/{key}:
    get:
      operationId: getFileLink
      summary: Returns a 10-minute link to a result, image or invoice file.
      tags: [orders]
      security: [{patientToken: []}, {guestToken: []}]
      parameters:
        - {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/FileKey'}}
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileLink'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /analyte-history:
    get:
      operationId: getAnalyteHistory
      summary: Returns one person's values of one analyte, as one series per unit.
      tags: [orders]
      parameters:
        - {name: personId, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: analyteCode, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 64}}
      responses:
        '200':
          description: The history.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnalyteHistory'}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /orders/{orderId}/doctor-links:
    parameters:
      - $ref: '#/components/parameters/OrderId'
    get:
      operationId: listDoctorLinks
      summary: Lists the order's links for doctors, newest first.
      tags: [sharing]
      responses:
        '200':
          description: The links, without their URLs.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/DoctorLink'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    post:
      operationId: createDoctorLink
      summary: Creates a link to a web page with the studies that are ready now.
      tags: [sharing]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DoctorLinkInput'}
      responses:
        '201':
          description: The link. Its URL is returned only here.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreatedDoctorLink'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /doctor-links/{linkId}:
    delete:
      operationId: revokeDoctorLink
      summary: Revokes a link.
      tags: [sharing]
      parameters:
        - {name: linkId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The link is revoked.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /access-log:
    get:
      operationId: listAccessLog
      summary: Lists the openings of the account's results, newest first.
      tags: [sharing]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccessLogPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /purchases:
    get:
      operationId: listPurchases
      summary: Lists the account's purchases, newest first.
      tags: [purchases]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PurchasePage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    post:
      operationId: createPurchase
      summary: Checks prices and creates a pending purchase with a hosted card page.
      description: A changed price or an inactive study answers 409 `price_changed` with `priceChanges`.
      tags: [purchases]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PurchaseInput'}
      responses:
        '201': {$ref: '#/components/responses/PurchaseResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /purchases/{purchaseId}:
    get:
      operationId: getPurchase
      summary: Returns a purchase. A pending one is first checked with the payment provider.
      tags: [purchases]
      parameters:
        - {name: purchaseId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200': {$ref: '#/components/responses/PurchaseResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /billing-details:
    get:
      operationId: getSavedBillingDetails
      summary: Returns the invoice data of the latest purchase that asked for an invoice.
      tags: [purchases]
      responses:
        '200':
          description: The saved data, if any.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedBillingDetails'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /payments/webhook:
    post:
      operationId: receivePaymentEvent
      summary: Tells the server that a payment session changed. The server then asks the provider for its status.
      tags: [payments]
      security: [{paymentSignature: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PaymentEvent'}
      responses:
        '204': {description: The event is processed.}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /invoices:
    get:
      operationId: listInvoices
      summary: Lists the account's invoices, newest first.
      tags: [invoices]
      parameters:
        - name: orderId
          in: query
          description: Keeps only the invoices of this order.
          schema: {$ref: '#/components/schemas/LabIdentifier'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvoicePage'}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /booking-branches:
    get:
      operationId: listBookingBranches
      summary: Lists the IDs of the branches that provide all the given studies.
      tags: [appointments]
      security: []
      parameters:
        - name: studyIds
          in: query
          required: true
          explode: false
          schema: {$ref: '#/components/schemas/StudyIds'}
      responses:
        '200':
          description: The branch IDs.
          content:
            application/json:
              schema:
                type: array
                items: {type: string}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /branches/{branchId}/availability:
    get:
      operationId: getAvailability
      summary: Returns the branch's future 15-minute slots for the next 30 days.
      tags: [appointments]
      security: []
      parameters:
        - $ref: '#/components/parameters/BranchId'
      responses:
        '200':
          description: The days, starting with today in the branch's time zone.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Availability'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /appointments:
    get:
      operationId: listAppointments
      summary: Lists upcoming appointments, soonest first, or past and cancelled ones, latest first.
      tags: [appointments]
      parameters:
        - {name: period, in: query, schema: {$ref: '#/components/schemas/AppointmentPeriod'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page. The default period is `upcoming`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AppointmentPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    post:
      operationId: createAppointment
      summary: Books a slot. A full slot answers 409 `slot_full`.
      tags: [appointments]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AppointmentInput'}
      responses:
        '201': {$ref: '#/components/responses/AppointmentResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /appointments/{appointmentId}:
    parameters:
      - $ref: '#/components/parameters/AppointmentId'
    get:
      operationId: getAppointment
      summary: Returns an appointment.
      tags: [appointments]
      responses:
        '200': {$ref: '#/components/responses/AppointmentResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    patch:
      operationId: rescheduleAppointment
      summary: Moves an appointment, up to 2 hours before it. On any error the old slot stays.
      tags: [appointments]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RescheduleInput'}
      responses:
        '200': {$ref: '#/components/responses/AppointmentResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    delete:
      operationId: cancelAppointment
      summary: Cancels an appointment, up to 2 hours before it.
      tags: [appointments]
      responses:
        '204': {description: The appointment is cancelled.}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the inbox, newest first.
      description: The websocket at `/live` signals whenever the inbox changes.
      tags: [notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks notifications as read.
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationSelection'}
      responses:
        '204': {description: The notifications are read.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Returns which types raise an alert or an email. The inbox receives every type.
      tags: [notifications]
      responses:
        '200': {$ref: '#/components/responses/NotificationSettingsResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    put:
      operationId: saveNotificationSettings
      summary: Replaces the notification settings.
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationSettings'}
      responses:
        '200': {$ref: '#/components/responses/NotificationSettingsResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /device-tokens:
    post:
      operationId: registerDeviceToken
      summary: Stores the installation's token for the current session.
      tags: [notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeviceToken'}
      responses:
        '204': {description: The token is stored.}
        default: {$ref: '#/components/responses/ProblemResponse'}

  /lab/profile:
    put:
      operationId: publishLabProfile
      summary: Replaces the lab's contact data and certifications.
      tags: [lab]
      security: [{labKey: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LabProfile'}
      responses:
        '204': {$ref: '#/components/responses/PublishedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/studies/{studyId}:
    put:
      operationId: publishStudy
      summary: Creates or replaces a study.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - {name: studyId, in: path, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StudyInput'}
      responses:
        '204': {$ref: '#/components/responses/PublishedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/branches/{branchId}:
    put:
      operationId: publishBranch
      summary: Creates or replaces a branch.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/BranchId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BranchInput'}
      responses:
        '204': {$ref: '#/components/responses/PublishedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/articles/{articleId}:
    parameters:
      - {name: articleId, in: path, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
    put:
      operationId: publishArticle
      summary: Creates or replaces a guide article. Its HTML is sanitized.
      tags: [lab]
      security: [{labKey: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuideArticleInput'}
      responses:
        '204': {$ref: '#/components/responses/PublishedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
    delete:
      operationId: deleteArticle
      summary: Removes a guide article.
      tags: [lab]
      security: [{labKey: []}]
      responses:
        '204': {description: The article is removed.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/files:
    post:
      operationId: createFileUpload
      summary: Returns a new file key and a link that accepts its content once.
      tags: [lab]
      security: [{labKey: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FileUploadInput'}
      responses:
        '201':
          description: The upload link.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileUpload'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/orders/{orderId}:
    put:
      operationId: publishOrder
      summary: Publishes an order whole.
      description: |
        A repeat changes nothing. A lower `revision` answers 409 `stale_revision`, and the same one
        with another body answers 409 `revision_conflict`. Changing a ready result is a correction.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderInput'}
      responses:
        '200':
          description: The stored revision.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublishedOrder'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/orders/{orderId}/link:
    delete:
      operationId: unlinkOrder
      summary: Removes the order from its account and revokes its links for doctors.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '204': {description: The order is unlinked.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/orders/{orderId}/access-code:
    put:
      operationId: reissueAccessCode
      summary: Replaces the access code, ends the order's guest sessions and unlocks its folio.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccessCodeInput'}
      responses:
        '204': {description: The code is replaced.}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/purchases:
    get:
      operationId: listLabPurchases
      summary: Lists purchases that were paid, in the order of payment.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - {name: paidSince, in: query, schema: {type: string, format: date-time}}
        - name: refundDue
          in: query
          description: Keeps only the purchases that the lab must refund.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VoucherPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/vouchers/{folio}:
    get:
      operationId: getVoucher
      summary: Looks up a purchase by the folio in its QR code.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/VoucherFolio'
      responses:
        '200': {$ref: '#/components/responses/VoucherResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/vouchers/{folio}/redemptions:
    post:
      operationId: redeemUnits
      summary: Redeems units, all or none. A unit that is already consumed answers 409 `unit_unavailable`.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/VoucherFolio'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RedemptionInput'}
      responses:
        '200': {$ref: '#/components/responses/VoucherResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/vouchers/{folio}/refund:
    post:
      operationId: recordRefund
      summary: Records a refund, which voids the remaining units and marks their bookings unpaid.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/VoucherFolio'
      responses:
        '200': {$ref: '#/components/responses/VoucherResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/invoices/{invoiceId}:
    put:
      operationId: publishInvoice
      summary: Creates or replaces an invoice.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - {name: invoiceId, in: path, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvoiceInput'}
      responses:
        '204': {$ref: '#/components/responses/PublishedResponse'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/appointments:
    get:
      operationId: listLabAppointments
      summary: Lists a branch's appointments on one day of its time zone, earliest first.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - {name: branchId, in: query, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
        - {name: date, in: query, required: true, schema: {type: string, format: date}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LabAppointmentPage'}
        default: {$ref: '#/components/responses/ProblemResponse'}
  /lab/appointments/{appointmentId}/attendance:
    put:
      operationId: recordAttendance
      summary: Records whether the person came. A no-show releases the reserved units.
      tags: [lab]
      security: [{labKey: []}]
      parameters:
        - $ref: '#/components/parameters/AppointmentId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AttendanceInput'}
      responses:
        '204': {description: The attendance is recorded.}
        default: {$ref: '#/components/responses/ProblemResponse'}

components:
  securitySchemes:
    patientToken:
      type: http
      scheme: bearer
      description: The access token of a signed-in patient.
    guestToken:
      type: http
      scheme: bearer
      description: The token from `POST /quick-results`, valid for one order.
    labKey:
      type: apiKey
      in: header
      name: X-API-Key
    paymentSignature:
      type: apiKey
      in: header
      name: Payment-Signature
      description: The payment provider's timestamped HMAC of the request body.

  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 200}
    Limit:
      name: limit
      in: query
      description: The page size, 20 when absent.
      schema: {type: integer, minimum: 1, maximum: 100}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeat with the same key and body returns the first result. Another body answers 409 `idempotency_key_reused`.
      schema: {type: string, minLength: 1, maxLength: 100}
    OrderId: {name: orderId, in: path, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
    BranchId: {name: branchId, in: path, required: true, schema: {$ref: '#/components/schemas/LabIdentifier'}}
    AppointmentId: {name: appointmentId, in: path, required: true, schema: {type: string, format: uuid}}
    VoucherFolio: {name: folio, in: path, required: true, schema: {$ref: '#/components/schemas/FolioText'}}

  responses:
    ProblemResponse:
      description: The request failed and changed nothing.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
    NotModifiedResponse:
      description: The `If-None-Match` header holds the current `ETag`.
    PublishedResponse:
      description: The data is stored.
    HealthResponse:
      description: The server is healthy.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Health'}
    PatientResponse:
      description: The patient.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Patient'}
    DependentResponse:
      description: The dependent.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Dependent'}
    PurchaseResponse:
      description: The purchase.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Purchase'}
    VoucherResponse:
      description: The purchase and its units.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Voucher'}
    AppointmentResponse:
      description: The appointment.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Appointment'}
    NotificationSettingsResponse:
      description: The settings.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/NotificationSettings'}

  schemas:
    # Shared

    Problem:
      type: object
      required: [title, status, detail, errorCode]
      properties:
        title: {type: string}
        status: {type: integer}
        detail: {type: string, description: Technical English for developers; never shown to patients.}
        errorCode: {$ref: '#/components/schemas/ErrorCode'}
        field: {type: string, description: 'The invalid field or parameter, such as `studies.0.status`.'}
        retryAfterSeconds: {type: integer, description: The same value as the `Retry-After` header.}
        priceChanges:
          type: array
          items: {$ref: '#/components/schemas/PriceChange'}
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - not_found
        - rate_limited
        - service_unavailable
        - internal_error
        - idempotency_key_reused
        - invalid_sign_in_code
        - sign_in_code_expired
        - profile_required
        - dependent_limit_reached
        - dependent_has_appointments
        - invalid_folio_or_code
        - folio_locked
        - folio_in_use
        - birth_date_mismatch
        - order_already_linked
        - stale_revision
        - revision_conflict
        - invalid_file
        - result_not_ready
        - doctor_link_limit_reached
        - price_changed
        - payment_unavailable
        - purchase_not_paid
        - purchase_expired
        - unit_unavailable
        - slot_full
        - slot_unavailable
        - slot_already_booked
        - study_unavailable
        - appointment_limit_reached
        - appointment_not_booked
        - change_deadline_passed
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string, example: ok}
    LabIdentifier:
      type: string
      description: An ID that the lab's system assigns.
      pattern: '^[A-Za-z0-9][A-Za-z0-9._-]*$'
      maxLength: 64
    Amount:
      type: string
      description: MXN with at most two decimals. Responses always have two.
      pattern: '^[0-9]{1,9}(\.[0-9]{1,2})?$'
      example: '385.00'
    FolioText:
      type: string
      description: 10 letters and digits. Case, spaces and hyphens are ignored.
      maxLength: 32
      example: H4T8R2WN6C
    CodeText:
      type: string
      description: 6 digits. Spaces and hyphens are ignored.
      maxLength: 16
      example: '482910'
    PersonName: {type: string, minLength: 1, maxLength: 120}
    Sex: {type: string, enum: [F, M, X]}
    Locale: {type: string, enum: [es, en]}

    # Accounts

    EmailText:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 254
    RfcText:
      type: string
      description: A Mexican tax ID of 12 or 13 characters. Case, spaces and hyphens are ignored.
      maxLength: 20
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/EmailText'}
        locale: {$ref: '#/components/schemas/Locale'}
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/EmailText'}
        code: {$ref: '#/components/schemas/CodeText'}
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, maxLength: 1024}
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
    SignInResult:
      type: object
      required: [accessToken, refreshToken, patient]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        patient: {$ref: '#/components/schemas/Patient'}
    Patient:
      type: object
      description: The profile fields are absent until `hasProfile` is true.
      required: [id, email, locale, hasProfile, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        locale: {$ref: '#/components/schemas/Locale'}
        hasProfile: {type: boolean}
        fullName: {type: string}
        birthDate: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        phone: {type: string, description: E.164.}
        rfc: {type: string}
        privacyNoticeVersion: {type: string}
        privacyConsentAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    ProfileInput:
      type: object
      required: [fullName, birthDate, sex, phone]
      properties:
        fullName: {$ref: '#/components/schemas/PersonName'}
        birthDate: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        phone: {type: string, maxLength: 32, description: 'A Mexican number in any usual form, or an international one with `+`.'}
        rfc: {$ref: '#/components/schemas/RfcText'}
        privacyNoticeVersion:
          type: string
          description: The version of the privacy notice that the patient accepted. Required the first time.
          minLength: 1
          maxLength: 32
    LocaleInput:
      type: object
      required: [locale]
      properties:
        locale: {$ref: '#/components/schemas/Locale'}
    DeletionSummary:
      type: object
      required: [unusedUnitCount, futureAppointmentCount, orderCount, dependentCount]
      properties:
        unusedUnitCount: {type: integer}
        futureAppointmentCount: {type: integer}
        orderCount: {type: integer}
        dependentCount: {type: integer}
    Relation: {type: string, enum: [child, partner, parent, sibling, grandparent, other]}
    DependentInput:
      type: object
      required: [fullName, birthDate, sex, relation]
      properties:
        fullName: {$ref: '#/components/schemas/PersonName'}
        birthDate: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        relation: {$ref: '#/components/schemas/Relation'}
    Dependent:
      type: object
      required: [id, fullName, birthDate, sex, relation]
      properties:
        id: {type: string, format: uuid}
        fullName: {type: string}
        birthDate: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        relation: {$ref: '#/components/schemas/Relation'}

    # Catalog, branches and guide

    StudyCategory: {type: string, enum: [blood, urine, imaging, cardiology, gynecology, packages]}
    RestrictionKind: {type: string, enum: [food, water, alcohol, medication, exercise, hygiene, clothing, documents, timing, other]}
    Restriction:
      type: object
      description: One preparation step other than fasting.
      required: [kind, title]
      properties:
        kind: {$ref: '#/components/schemas/RestrictionKind'}
        title: {type: string, minLength: 1, maxLength: 120}
        detail: {type: string, maxLength: 500}
    Restrictions:
      type: array
      maxItems: 20
      items: {$ref: '#/components/schemas/Restriction'}
    StudyTranslation:
      type: object
      description: English text. An absent field falls back to Spanish.
      properties:
        name: {type: string, maxLength: 200}
        description: {type: string, maxLength: 4000}
        sampleType: {type: string, maxLength: 100}
        preparation: {type: string, maxLength: 4000}
        restrictions: {$ref: '#/components/schemas/Restrictions'}
    StudyInput:
      type: object
      required: [name, category, description, sampleType, turnaroundDays, priceMXN, requiresAppointment, active]
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        category: {$ref: '#/components/schemas/StudyCategory'}
        description: {type: string, maxLength: 4000}
        sampleType: {type: string, maxLength: 100}
        preparation: {type: string, maxLength: 4000, description: Instructions beyond `fastingHours` and `restrictions`.}
        fastingHours: {type: integer, minimum: 0, maximum: 48}
        restrictions: {$ref: '#/components/schemas/Restrictions'}
        turnaroundDays: {type: integer, minimum: 0, maximum: 365}
        priceMXN: {$ref: '#/components/schemas/Amount'}
        requiresAppointment: {type: boolean}
        active: {type: boolean}
        featuredRank: {type: integer, minimum: 1, maximum: 1000, description: Studies with a rank lead the catalog in ascending order. The rest follow by name.}
        synonyms:
          type: array
          maxItems: 50
          items: {type: string, maxLength: 100}
        includedStudyIds:
          type: array
          description: The studies that a package contains.
          maxItems: 100
          items: {$ref: '#/components/schemas/LabIdentifier'}
        english: {$ref: '#/components/schemas/StudyTranslation'}
    Study:
      allOf:
        - type: object
          required: [id]
          properties:
            id: {type: string}
        - $ref: '#/components/schemas/StudyInput'
    ClockTime:
      type: string
      pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$'
      example: '07:00'
    DayHours:
      type: object
      required: [open, close]
      properties:
        open: {$ref: '#/components/schemas/ClockTime'}
        close: {$ref: '#/components/schemas/ClockTime'}
    WeeklyHours:
      type: object
      description: Local times. The branch is closed on an absent day.
      additionalProperties: false
      properties:
        monday: {$ref: '#/components/schemas/DayHours'}
        tuesday: {$ref: '#/components/schemas/DayHours'}
        wednesday: {$ref: '#/components/schemas/DayHours'}
        thursday: {$ref: '#/components/schemas/DayHours'}
        friday: {$ref: '#/components/schemas/DayHours'}
        saturday: {$ref: '#/components/schemas/DayHours'}
        sunday: {$ref: '#/components/schemas/DayHours'}
    BranchInput:
      type: object
      required: [name, lat, lng, address, city, timeZone, hours, services, phone, slotCapacity, active]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        lat: {type: number, format: double, minimum: -90, maximum: 90}
        lng: {type: number, format: double, minimum: -180, maximum: 180}
        address: {type: string, minLength: 1, maxLength: 300}
        city: {type: string, minLength: 1, maxLength: 100}
        timeZone: {type: string, maxLength: 64, description: An IANA name., example: America/Mexico_City}
        hours: {$ref: '#/components/schemas/WeeklyHours'}
        services:
          type: array
          description: The study categories that the branch provides. It provides a package when it provides all its studies.
          maxItems: 6
          items: {$ref: '#/components/schemas/StudyCategory'}
        excludedStudyIds:
          type: array
          description: Studies within `services` that the branch does not provide.
          maxItems: 3000
          items: {$ref: '#/components/schemas/LabIdentifier'}
        phone: {type: string, maxLength: 32}
        slotCapacity: {type: integer, minimum: 0, maximum: 1000, description: Appointments per 15-minute slot.}
        closedDates:
          type: array
          maxItems: 400
          items: {type: string, format: date}
        active: {type: boolean}
    Branch:
      allOf:
        - type: object
          required: [id]
          properties:
            id: {type: string}
        - $ref: '#/components/schemas/BranchInput'
    GuideArticleText:
      type: object
      required: [title, topic, body, source]
      properties:
        title: {type: string, minLength: 1, maxLength: 200}
        topic: {type: string, minLength: 1, maxLength: 60}
        summary: {type: string, maxLength: 400}
        body: {type: string, minLength: 1, maxLength: 100000, description: HTML.}
        source: {type: string, minLength: 1, maxLength: 300}
    GuideArticleInput:
      allOf:
        - $ref: '#/components/schemas/GuideArticleText'
        - type: object
          properties:
            english: {$ref: '#/components/schemas/GuideArticleText'}
            relatedStudyIds:
              type: array
              maxItems: 10
              items: {$ref: '#/components/schemas/LabIdentifier'}
    GuideArticle:
      allOf:
        - type: object
          required: [id, updatedAt]
          properties:
            id: {type: string}
            updatedAt: {type: string, format: date-time}
        - $ref: '#/components/schemas/GuideArticleInput'
    CertificationText:
      type: object
      required: [name, issuer]
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        issuer: {type: string, minLength: 1, maxLength: 200}
        description: {type: string, maxLength: 1000}
    CertificationScope: {type: string, enum: [national, international]}
    Certification:
      allOf:
        - $ref: '#/components/schemas/CertificationText'
        - type: object
          required: [scope]
          properties:
            scope: {$ref: '#/components/schemas/CertificationScope'}
            validUntil: {type: string, format: date}
            english: {$ref: '#/components/schemas/CertificationText'}
    LabProfile:
      type: object
      required: [name, phone, email, certifications]
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        phone: {type: string, maxLength: 32}
        email: {$ref: '#/components/schemas/EmailText'}
        address: {type: string, maxLength: 300}
        certifications:
          type: array
          maxItems: 50
          items: {$ref: '#/components/schemas/Certification'}
    Guide:
      type: object
      required: [articles]
      properties:
        articles:
          type: array
          items: {$ref: '#/components/schemas/GuideArticle'}
        labProfile: {$ref: '#/components/schemas/LabProfile'}

    # Files

    FileKey: {type: string, minLength: 1, maxLength: 64}
    FileContentType: {type: string, enum: [application/pdf, application/xml, image/jpeg, image/png]}
    FileUploadInput:
      type: object
      required: [contentType, byteCount]
      properties:
        contentType: {$ref: '#/components/schemas/FileContentType'}
        byteCount: {type: integer, format: int64, minimum: 1, maximum: 52428800}
    FileUpload:
      type: object
      required: [key, url, headers, expiresAt]
      properties:
        key: {type: string}
        url: {type: string, description: Accepts one `PUT` of the content.}
        headers:
          type: object
          description: The headers that the `PUT` must carry.
          additionalProperties: {type: string}
        expiresAt: {type: string, format: date-time}
    FileLink:
      type: object
      required: [url, contentType, expiresAt]
      properties:
        url: {type: string}
        contentType: {$ref: '#/components/schemas/FileContentType'}
        expiresAt: {type: string, format: date-time}

    # Orders and results

    StudyStatus:
      type: string
      description: A result is ready, and served, only while `validated` or `delivered`.
      enum: [registered, sample_taken, in_process, validated, delivered, sample_rejected, cancelled, withdrawn]
    Modality: {type: string, enum: [xray, mammogram, ecg, colposcopy]}
    ImageItem:
      type: object
      required: [key, modality, width, height]
      properties:
        key: {$ref: '#/components/schemas/FileKey'}
        modality: {$ref: '#/components/schemas/Modality'}
        width: {type: integer, minimum: 1, maximum: 10000}
        height: {type: integer, minimum: 1, maximum: 10000}
        label: {type: string, maxLength: 100, description: 'The projection or view, such as "CC derecha".'}
        reportText: {type: string, maxLength: 20000}
    ValueFlag: {type: string, enum: [normal, low, high, critical_low, critical_high, abnormal]}
    ResultValueInput:
      type: object
      required: [analyteCode, name, valueText]
      properties:
        analyteCode: {type: string, minLength: 1, maxLength: 64}
        name: {type: string, minLength: 1, maxLength: 200}
        valueText: {type: string, minLength: 1, maxLength: 500, description: Shown unchanged.}
        unit: {type: string, maxLength: 40}
        referenceRange: {type: string, maxLength: 200, description: 'Shown unchanged, such as "70-99" or "<150".'}
        flag: {$ref: '#/components/schemas/ValueFlag'}
    RangeBound:
      type: object
      required: [value, text]
      properties:
        value: {type: number, format: double}
        text: {type: string, description: The number as the lab wrote it.}
    ResultValue:
      description: "`flag` is the lab's or, when the lab sent none, one computed only if it is certain."
      allOf:
        - $ref: '#/components/schemas/ResultValueInput'
        - type: object
          properties:
            numericValue: {type: number, format: double, description: Present when `valueText` is a number or a bound such as ">1000".}
            isInexact: {type: boolean, description: True when `valueText` is a bound.}
            rangeLow: {$ref: '#/components/schemas/RangeBound'}
            rangeHigh: {$ref: '#/components/schemas/RangeBound'}
    StatusChange:
      type: object
      required: [status, changedAt]
      properties:
        status: {$ref: '#/components/schemas/StudyStatus'}
        changedAt: {type: string, format: date-time}
    OrderStudySummary:
      type: object
      required: [studyId, name, status]
      properties:
        studyId: {type: string}
        name: {type: string}
        englishName: {type: string}
        status: {$ref: '#/components/schemas/StudyStatus'}
        correctedAt: {type: string, format: date-time}
    OrderStudy:
      description: '`resultFileKey` is absent, and `imageSeries` and `values` are empty, unless the result is ready.'
      allOf:
        - $ref: '#/components/schemas/OrderStudySummary'
        - type: object
          required: [updatedAt, statusHistory, imageSeries, values]
          properties:
            updatedAt: {type: string, format: date-time}
            statusHistory:
              type: array
              items: {$ref: '#/components/schemas/StatusChange'}
            statusNote: {type: string}
            estimatedReadyAt: {type: string, format: date-time}
            resultFileKey: {type: string}
            imageSeries:
              type: array
              items: {$ref: '#/components/schemas/ImageItem'}
            values:
              type: array
              items: {$ref: '#/components/schemas/ResultValue'}
    OrderHeader:
      type: object
      required: [id, folio, personName, branchId, branchName, timeZone, date]
      properties:
        id: {type: string}
        folio: {type: string}
        forPersonId: {type: string, format: uuid, description: Absent for a guest.}
        personName: {type: string}
        branchId: {type: string}
        branchName: {type: string}
        timeZone: {type: string, description: The branch's time zone.}
        date: {type: string, format: date-time}
    OrderSummary:
      allOf:
        - $ref: '#/components/schemas/OrderHeader'
        - type: object
          required: [studies]
          properties:
            studies:
              type: array
              items: {$ref: '#/components/schemas/OrderStudySummary'}
    Order:
      allOf:
        - $ref: '#/components/schemas/OrderHeader'
        - type: object
          required: [branchPhone, studies]
          properties:
            branchPhone: {type: string}
            studies:
              type: array
              items: {$ref: '#/components/schemas/OrderStudy'}
    OrderPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/OrderSummary'}
        nextCursor: {type: string}
    OrderStudyInput:
      type: object
      required: [studyId, status]
      properties:
        studyId: {$ref: '#/components/schemas/LabIdentifier'}
        status: {$ref: '#/components/schemas/StudyStatus'}
        updatedAt: {type: string, format: date-time, description: When the study reached `status`. Defaults to the time of the request.}
        statusNote: {type: string, maxLength: 500, description: 'Text for the patient, such as why a sample was rejected.'}
        estimatedReadyAt: {type: string, format: date-time, description: Defaults to the order's date plus the study's `turnaroundDays`.}
        resultFileKey: {$ref: '#/components/schemas/FileKey'}
        imageSeries:
          type: array
          maxItems: 200
          items: {$ref: '#/components/schemas/ImageItem'}
        values:
          type: array
          maxItems: 300
          items: {$ref: '#/components/schemas/ResultValueInput'}
    OrderInput:
      type: object
      required: [revision, folio, personName, birthDate, branchId, date, studies]
      properties:
        revision: {type: integer, format: int64, minimum: 1}
        folio: {$ref: '#/components/schemas/FolioText'}
        accessCode:
          description: Required when the order is created, and ignored afterwards.
          allOf: [{$ref: '#/components/schemas/CodeText'}]
        patientId: {type: string, format: uuid, description: The account that owns the order. When absent an existing link is kept.}
        forPersonId: {type: string, format: uuid, description: "The patient or one of their dependents. Defaults to the order's current person, or else to `patientId`."}
        personName: {$ref: '#/components/schemas/PersonName'}
        birthDate: {type: string, format: date}
        branchId: {$ref: '#/components/schemas/LabIdentifier'}
        date: {type: string, format: date-time}
        studies:
          type: array
          minItems: 1
          maxItems: 100
          items: {$ref: '#/components/schemas/OrderStudyInput'}
    PublishedOrder:
      type: object
      required: [id, revision, isLinked]
      properties:
        id: {type: string}
        revision: {type: integer, format: int64}
        isLinked: {type: boolean, description: Whether the order belongs to an account.}
    AccessCodeInput:
      type: object
      required: [accessCode]
      properties:
        accessCode: {$ref: '#/components/schemas/CodeText'}
    QuickResultsInput:
      type: object
      required: [folio, accessCode]
      properties:
        folio: {$ref: '#/components/schemas/FolioText'}
        accessCode: {$ref: '#/components/schemas/CodeText'}
    OrderLinkInput:
      allOf:
        - $ref: '#/components/schemas/QuickResultsInput'
        - type: object
          required: [forPersonId]
          properties:
            forPersonId: {type: string, format: uuid}
    GuestSession:
      type: object
      required: [guestToken, orderId, expiresAt]
      properties:
        guestToken: {type: string}
        orderId: {type: string}
        expiresAt: {type: string, format: date-time}
    AnalytePoint:
      type: object
      required: [orderId, studyId, date, timeZone, value]
      properties:
        orderId: {type: string}
        studyId: {type: string}
        date: {type: string, format: date-time}
        timeZone: {type: string, description: The branch's time zone.}
        value: {$ref: '#/components/schemas/ResultValue'}
    AnalyteSeries:
      type: object
      required: [points]
      properties:
        unit: {type: string}
        points:
          type: array
          description: Newest first.
          items: {$ref: '#/components/schemas/AnalytePoint'}
    AnalyteHistory:
      type: object
      required: [series]
      properties:
        series:
          type: array
          description: The series with the newest value comes first.
          items: {$ref: '#/components/schemas/AnalyteSeries'}

    # Links for doctors and the access log

    DoctorLinkInput:
      type: object
      required: [validDays]
      properties:
        validDays: {type: integer, enum: [1, 7, 30]}
    DoctorLinkStatus: {type: string, enum: [active, expired, revoked]}
    DoctorLink:
      type: object
      required: [id, status, studyIds, createdAt, expiresAt, openingCount]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/DoctorLinkStatus'}
        studyIds:
          type: array
          items: {type: string}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        openingCount: {type: integer}
        lastOpenedAt: {type: string, format: date-time}
    CreatedDoctorLink:
      allOf:
        - $ref: '#/components/schemas/DoctorLink'
        - type: object
          required: [url]
          properties:
            url: {type: string}
    Viewer: {type: string, enum: [owner, guest, doctor_link]}
    AccessLogEntry:
      type: object
      required: [id, orderId, folio, personName, viewer, openedAt]
      properties:
        id: {type: string}
        orderId: {type: string}
        folio: {type: string}
        personName: {type: string}
        viewer: {$ref: '#/components/schemas/Viewer'}
        openedAt: {type: string, format: date-time}
    AccessLogPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/AccessLogEntry'}
        nextCursor: {type: string}

    # Purchases and invoices

    TaxRegime:
      type: string
      enum: ['601', '603', '605', '606', '607', '608', '610', '611', '612', '614', '615', '616', '620', '621', '622', '623', '624', '625', '626']
    CfdiUse: {type: string, enum: [D01, G03, S01]}
    BillingDetails:
      type: object
      description: The recipient fields of a CFDI 4.0 invoice.
      required: [rfc, legalName, postalCode, taxRegime, cfdiUse]
      properties:
        rfc: {$ref: '#/components/schemas/RfcText'}
        legalName: {type: string, minLength: 1, maxLength: 254}
        postalCode: {type: string, maxLength: 10, description: 5 digits.}
        taxRegime: {$ref: '#/components/schemas/TaxRegime'}
        cfdiUse: {$ref: '#/components/schemas/CfdiUse'}
    SavedBillingDetails:
      type: object
      properties:
        billingDetails: {$ref: '#/components/schemas/BillingDetails'}
    PurchaseItemInput:
      type: object
      required: [studyId, forPersonId, quantity, unitPriceMXN]
      properties:
        studyId: {$ref: '#/components/schemas/LabIdentifier'}
        forPersonId: {type: string, format: uuid}
        quantity: {type: integer, minimum: 1, maximum: 10}
        unitPriceMXN:
          description: The price that the patient saw.
          allOf: [{$ref: '#/components/schemas/Amount'}]
    PurchaseInput:
      type: object
      required: [items, wantsInvoice]
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: {$ref: '#/components/schemas/PurchaseItemInput'}
        wantsInvoice: {type: boolean}
        billingDetails: {$ref: '#/components/schemas/BillingDetails'}
        locale: {$ref: '#/components/schemas/Locale'}
    PriceChange:
      type: object
      required: [studyId, previousPriceMXN]
      properties:
        studyId: {type: string}
        previousPriceMXN: {$ref: '#/components/schemas/Amount'}
        currentPriceMXN:
          description: Absent when the study is no longer sold.
          allOf: [{$ref: '#/components/schemas/Amount'}]
    PurchaseStatus: {type: string, enum: [pending, paid, failed, refunded, used]}
    PaymentFailureReason: {type: string, enum: [card_declined, insufficient_funds, expired_card, timed_out]}
    PurchaseItem:
      type: object
      required: [studyId, name, forPersonId, personName, quantity, unitPriceMXN, remainingUnitCount, bookableUnitCount]
      properties:
        studyId: {type: string}
        name: {type: string}
        englishName: {type: string}
        forPersonId: {type: string, format: uuid}
        personName: {type: string}
        quantity: {type: integer}
        unitPriceMXN: {$ref: '#/components/schemas/Amount'}
        remainingUnitCount: {type: integer, description: Units that are neither redeemed nor void.}
        bookableUnitCount: {type: integer, description: Remaining units that no appointment reserves.}
    Purchase:
      type: object
      required: [id, folio, items, totalMXN, status, wantsInvoice, isRefundDue, createdAt]
      properties:
        id: {type: string, format: uuid}
        folio: {type: string}
        items:
          type: array
          items: {$ref: '#/components/schemas/PurchaseItem'}
        totalMXN: {$ref: '#/components/schemas/Amount'}
        status: {$ref: '#/components/schemas/PurchaseStatus'}
        failureReason: {$ref: '#/components/schemas/PaymentFailureReason'}
        paymentRef: {type: string}
        paymentUrl: {type: string, description: 'The hosted card page, while the purchase is pending.'}
        paymentDeadline: {type: string, format: date-time, description: When a pending purchase fails.}
        wantsInvoice: {type: boolean}
        isRefundDue: {type: boolean, description: True when the payment was confirmed late and its retry was paid too.}
        createdAt: {type: string, format: date-time}
        paidAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time, description: 90 days after `paidAt`.}
    PurchasePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Purchase'}
        nextCursor: {type: string}
    PaymentEvent:
      type: object
      required: [sessionId]
      properties:
        sessionId: {type: string, minLength: 1, maxLength: 200}
    UnitStatus: {type: string, enum: [available, reserved, redeemed, void]}
    VoucherUnit:
      type: object
      description: One study for one person.
      required: [id, studyId, forPersonId, personName, unitPriceMXN, status]
      properties:
        id: {type: string, format: uuid}
        studyId: {type: string}
        forPersonId: {type: string, format: uuid}
        personName: {type: string}
        birthDate: {type: string, format: date, description: Absent once the person is deleted.}
        unitPriceMXN: {$ref: '#/components/schemas/Amount'}
        status: {$ref: '#/components/schemas/UnitStatus'}
        appointmentId: {type: string, format: uuid}
        redeemedAt: {type: string, format: date-time}
        redeemedBranchId: {type: string}
    Voucher:
      type: object
      description: A purchase as the lab sees it.
      required: [id, folio, status, totalMXN, wantsInvoice, isRefundDue, units]
      properties:
        id: {type: string, format: uuid}
        folio: {type: string}
        patientId: {type: string, format: uuid, description: Absent once the account is deleted.}
        status: {$ref: '#/components/schemas/PurchaseStatus'}
        totalMXN: {$ref: '#/components/schemas/Amount'}
        paymentRef: {type: string}
        paidAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        wantsInvoice: {type: boolean}
        billingDetails: {$ref: '#/components/schemas/BillingDetails'}
        isRefundDue: {type: boolean}
        units:
          type: array
          items: {$ref: '#/components/schemas/VoucherUnit'}
    VoucherPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Voucher'}
        nextCursor: {type: string}
    RedemptionInput:
      type: object
      required: [branchId, unitIds]
      properties:
        branchId: {$ref: '#/components/schemas/LabIdentifier'}
        unitIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: {type: string, format: uuid}
    InvoiceInput:
      type: object
      description: The invoice goes to `patientId` or, without it, to the account of `purchaseId` or `orderId`.
      required: [folio, uuidFiscal, totalMXN, issuedAt, pdfKey, xmlKey]
      properties:
        patientId: {type: string, format: uuid}
        purchaseId: {type: string, format: uuid}
        orderId: {$ref: '#/components/schemas/LabIdentifier'}
        folio: {type: string, minLength: 1, maxLength: 66}
        uuidFiscal: {type: string, format: uuid}
        totalMXN: {$ref: '#/components/schemas/Amount'}
        issuedAt: {type: string, format: date-time}
        pdfKey: {$ref: '#/components/schemas/FileKey'}
        xmlKey: {$ref: '#/components/schemas/FileKey'}
    Invoice:
      type: object
      required: [id, folio, uuidFiscal, totalMXN, issuedAt, pdfKey, xmlKey]
      properties:
        id: {type: string}
        purchaseId: {type: string, format: uuid}
        orderId: {type: string}
        folio: {type: string}
        uuidFiscal: {type: string, format: uuid}
        totalMXN: {$ref: '#/components/schemas/Amount'}
        issuedAt: {type: string, format: date-time}
        pdfKey: {type: string}
        xmlKey: {type: string}
    InvoicePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Invoice'}
        nextCursor: {type: string}

    # Appointments

    StudyIds:
      type: array
      minItems: 1
      maxItems: 50
      uniqueItems: true
      items: {$ref: '#/components/schemas/LabIdentifier'}
    Slot:
      type: object
      required: [start, isFree]
      properties:
        start: {type: string, format: date-time}
        isFree: {type: boolean}
    AvailabilityDay:
      type: object
      required: [date, slots]
      properties:
        date: {type: string, format: date}
        slots:
          type: array
          description: Empty when the branch is closed.
          items: {$ref: '#/components/schemas/Slot'}
    Availability:
      type: object
      required: [timeZone, days]
      properties:
        timeZone: {type: string}
        days:
          type: array
          items: {$ref: '#/components/schemas/AvailabilityDay'}
    AppointmentPeriod: {type: string, enum: [upcoming, past]}
    AppointmentStatus: {type: string, enum: [booked, cancelled, attended, no_show]}
    AppointmentInput:
      type: object
      required: [forPersonId, branchId, studyIds, slotStart]
      properties:
        forPersonId: {type: string, format: uuid}
        branchId: {$ref: '#/components/schemas/LabIdentifier'}
        studyIds: {$ref: '#/components/schemas/StudyIds'}
        purchaseId: {type: string, format: uuid, description: A paid purchase with a free unit of each study for the person.}
        slotStart: {type: string, format: date-time}
    RescheduleInput:
      type: object
      required: [slotStart]
      properties:
        slotStart: {type: string, format: date-time}
        branchId: {$ref: '#/components/schemas/LabIdentifier'}
    Reminder:
      type: object
      required: [id, event, dueAt]
      properties:
        id: {type: string, format: uuid, description: Also the ID of the notification that this reminder becomes.}
        event: {$ref: '#/components/schemas/NotificationEvent'}
        dueAt: {type: string, format: date-time}
    Appointment:
      type: object
      required: [id, forPersonId, personName, branchId, branch, studyIds, studies, slotStart, status, isPaid, changeDeadline, reminders]
      properties:
        id: {type: string, format: uuid}
        forPersonId: {type: string, format: uuid}
        personName: {type: string}
        branchId: {type: string}
        branch: {$ref: '#/components/schemas/Branch'}
        studyIds:
          type: array
          items: {type: string}
        studies:
          type: array
          items: {$ref: '#/components/schemas/Study'}
        slotStart: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/AppointmentStatus'}
        isPaid: {type: boolean}
        purchaseId: {type: string, format: uuid}
        purchaseFolio: {type: string}
        purchaseExpiresAt: {type: string, format: date-time}
        changeDeadline: {type: string, format: date-time, description: The last instant at which it can be cancelled or moved.}
        reminders:
          type: array
          description: The reminders that are not yet due.
          items: {$ref: '#/components/schemas/Reminder'}
    AppointmentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Appointment'}
        nextCursor: {type: string}
    LabAppointment:
      type: object
      required: [id, branchId, studyIds, slotStart, status, isPaid]
      description: The person's fields are absent once the person is deleted.
      properties:
        id: {type: string, format: uuid}
        patientId: {type: string, format: uuid}
        forPersonId: {type: string, format: uuid}
        personName: {type: string}
        birthDate: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        phone: {type: string}
        branchId: {type: string}
        studyIds:
          type: array
          items: {type: string}
        slotStart: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/AppointmentStatus'}
        isPaid: {type: boolean}
        purchaseFolio: {type: string}
    LabAppointmentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/LabAppointment'}
        nextCursor: {type: string}
    Attendance: {type: string, enum: [attended, no_show]}
    AttendanceInput:
      type: object
      required: [status]
      properties:
        status: {$ref: '#/components/schemas/Attendance'}

    # Notifications

    NotificationType: {type: string, enum: [status, result_ready, reminder, payment]}
    NotificationEvent:
      type: string
      enum:
        - sample_taken
        - in_process
        - sample_rejected
        - study_cancelled
        - result_ready
        - result_corrected
        - result_withdrawn
        - reminder_day_before
        - reminder_two_hours_before
        - reminder_fasting
        - payment_confirmed
        - payment_refunded
    Notification:
      type: object
      required: [id, type, event, targetRef, read, createdAt]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/NotificationType'}
        event: {$ref: '#/components/schemas/NotificationEvent'}
        targetRef: {type: string, description: 'The ID of the order, appointment or purchase.'}
        studyId: {type: string, description: 'The study within the order, for `status` and `result_ready`.'}
        personName: {type: string}
        read: {type: boolean}
        createdAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        unreadCount: {type: integer}
        nextCursor: {type: string}
    NotificationSelection:
      type: object
      properties:
        ids:
          type: array
          description: When absent, every notification.
          maxItems: 100
          items: {type: string, format: uuid}
    NotificationSettings:
      type: object
      required: [status, resultReady, reminder, payment]
      properties:
        status: {type: boolean}
        resultReady: {type: boolean}
        reminder: {type: boolean}
        payment: {type: boolean}
    DevicePlatform: {type: string, enum: [ios, android]}
    DeviceToken:
      type: object
      required: [token, platform]
      properties:
        token: {type: string, format: uuid, description: The installation's UUID.}
        platform: {$ref: '#/components/schemas/DevicePlatform'}
