# `npm run generate` rewrites `paths` and `components.schemas` from the files in domains/.
openapi: 3.0.3
info:
  title: Tidewire API
  version: 1.0.0
  description: Amounts are integer minor units. Errors are RFC 9457 problems with a stable `code`.
security:
  - session: []
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      description: The token of an active session.
    pendingSession:
      type: http
      scheme: bearer
      description: The token of an active session, or of one that still needs registration or the PIN.
    staff:
      type: http
      scheme: bearer
      description: A named staff token.
    paymentPin:
      type: apiKey
      in: header
      name: X-Payment-Pin
      description: The user's PIN.
    paymentSignature:
      type: apiKey
      in: header
      name: X-Payment-Signature
      description: >-
        The device key's Ed25519 signature in hex, over four lines joined by a line feed: the
        method, the path, the idempotency key, and the SHA-256 of the body in hex.
  schemas:
    AccountClosureErrorCode:
      $ref: ./domains/accountclosure.yaml#/components/schemas/AccountClosureErrorCode
    ClosureBlockerKind:
      $ref: ./domains/accountclosure.yaml#/components/schemas/ClosureBlockerKind
    ClosureBlocker:
      $ref: ./domains/accountclosure.yaml#/components/schemas/ClosureBlocker
    ClosureBlockerList:
      $ref: ./domains/accountclosure.yaml#/components/schemas/ClosureBlockerList
    AssistantDetail:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantDetail
    AssistantLink:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantLink
    AssistantAnswer:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantAnswer
    AssistantMessageInput:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantMessageInput
    DueReminder:
      $ref: ./domains/assistant.yaml#/components/schemas/DueReminder
    AssistantMessage:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantMessage
    AssistantMessagePage:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantMessagePage
    AssistantReadMarker:
      $ref: ./domains/assistant.yaml#/components/schemas/AssistantReadMarker
    AlertKind:
      $ref: ./domains/assistant.yaml#/components/schemas/AlertKind
    Alert:
      $ref: ./domains/assistant.yaml#/components/schemas/Alert
    AlertList:
      $ref: ./domains/assistant.yaml#/components/schemas/AlertList
    SpendingCategory:
      $ref: ./domains/assistant.yaml#/components/schemas/SpendingCategory
    SpendingSummary:
      $ref: ./domains/assistant.yaml#/components/schemas/SpendingSummary
    AuthErrorCode:
      $ref: ./domains/auth.yaml#/components/schemas/AuthErrorCode
    ContactChannel:
      $ref: ./domains/auth.yaml#/components/schemas/ContactChannel
    SignInCodeRequest:
      $ref: ./domains/auth.yaml#/components/schemas/SignInCodeRequest
    CodeChallenge:
      $ref: ./domains/auth.yaml#/components/schemas/CodeChallenge
    OneTimeCode:
      $ref: ./domains/auth.yaml#/components/schemas/OneTimeCode
    CodeVerification:
      $ref: ./domains/auth.yaml#/components/schemas/CodeVerification
    PendingSession:
      $ref: ./domains/auth.yaml#/components/schemas/PendingSession
    HandleAvailability:
      $ref: ./domains/auth.yaml#/components/schemas/HandleAvailability
    Registration:
      $ref: ./domains/auth.yaml#/components/schemas/Registration
    PinVerification:
      $ref: ./domains/auth.yaml#/components/schemas/PinVerification
    DeviceKeyEnrollment:
      $ref: ./domains/auth.yaml#/components/schemas/DeviceKeyEnrollment
    AvatarSelection:
      $ref: ./domains/avatars.yaml#/components/schemas/AvatarSelection
    BillsErrorCode:
      $ref: ./domains/bills.yaml#/components/schemas/BillsErrorCode
    BillerCategory:
      $ref: ./domains/bills.yaml#/components/schemas/BillerCategory
    BillerField:
      $ref: ./domains/bills.yaml#/components/schemas/BillerField
    BillerSummary:
      $ref: ./domains/bills.yaml#/components/schemas/BillerSummary
    Biller:
      $ref: ./domains/bills.yaml#/components/schemas/Biller
    BillerCatalogue:
      $ref: ./domains/bills.yaml#/components/schemas/BillerCatalogue
    BillFieldValues:
      $ref: ./domains/bills.yaml#/components/schemas/BillFieldValues
    BillerNickname:
      $ref: ./domains/bills.yaml#/components/schemas/BillerNickname
    BillPaymentRequest:
      $ref: ./domains/bills.yaml#/components/schemas/BillPaymentRequest
    SavedBiller:
      $ref: ./domains/bills.yaml#/components/schemas/SavedBiller
    SavedBillerList:
      $ref: ./domains/bills.yaml#/components/schemas/SavedBillerList
    SavedBillerUpdate:
      $ref: ./domains/bills.yaml#/components/schemas/SavedBillerUpdate
    BillerPage:
      $ref: ./domains/bills.yaml#/components/schemas/BillerPage
    CallBillingErrorCode:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallBillingErrorCode
    InternationalNumber:
      $ref: ./domains/callbilling.yaml#/components/schemas/InternationalNumber
    CallAccount:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallAccount
    CallCreditPurchase:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallCreditPurchase
    PhoneLinkRequest:
      $ref: ./domains/callbilling.yaml#/components/schemas/PhoneLinkRequest
    PhoneLinkVerification:
      $ref: ./domains/callbilling.yaml#/components/schemas/PhoneLinkVerification
    PhoneLink:
      $ref: ./domains/callbilling.yaml#/components/schemas/PhoneLink
    CallRateLookup:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallRateLookup
    CallRate:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallRate
    CallRatePage:
      $ref: ./domains/callbilling.yaml#/components/schemas/CallRatePage
    CallsErrorCode:
      $ref: ./domains/calls.yaml#/components/schemas/CallsErrorCode
    CallsClientEvents:
      $ref: ./domains/calls.yaml#/components/schemas/CallsClientEvents
    CallsEventResults:
      $ref: ./domains/calls.yaml#/components/schemas/CallsEventResults
    CallsServerEvents:
      $ref: ./domains/calls.yaml#/components/schemas/CallsServerEvents
    CallKind:
      $ref: ./domains/calls.yaml#/components/schemas/CallKind
    CallDirection:
      $ref: ./domains/calls.yaml#/components/schemas/CallDirection
    CallStatus:
      $ref: ./domains/calls.yaml#/components/schemas/CallStatus
    Call:
      $ref: ./domains/calls.yaml#/components/schemas/Call
    CallPage:
      $ref: ./domains/calls.yaml#/components/schemas/CallPage
    CallReference:
      $ref: ./domains/calls.yaml#/components/schemas/CallReference
    CallInvitation:
      $ref: ./domains/calls.yaml#/components/schemas/CallInvitation
    CallTermination:
      $ref: ./domains/calls.yaml#/components/schemas/CallTermination
    CallSignal:
      $ref: ./domains/calls.yaml#/components/schemas/CallSignal
    CallDigit:
      $ref: ./domains/calls.yaml#/components/schemas/CallDigit
    CallAdmission:
      $ref: ./domains/calls.yaml#/components/schemas/CallAdmission
    CallSyncRequest:
      $ref: ./domains/calls.yaml#/components/schemas/CallSyncRequest
    CallSyncResult:
      $ref: ./domains/calls.yaml#/components/schemas/CallSyncResult
    IceConfiguration:
      $ref: ./domains/calls.yaml#/components/schemas/IceConfiguration
    IceTransportPolicy:
      $ref: ./domains/calls.yaml#/components/schemas/IceTransportPolicy
    IceServer:
      $ref: ./domains/calls.yaml#/components/schemas/IceServer
    CallLog:
      $ref: ./domains/calls.yaml#/components/schemas/CallLog
    ChatErrorCode:
      $ref: ./domains/chat.yaml#/components/schemas/ChatErrorCode
    ChatKind:
      $ref: ./domains/chat.yaml#/components/schemas/ChatKind
    ChatRole:
      $ref: ./domains/chat.yaml#/components/schemas/ChatRole
    Chat:
      $ref: ./domains/chat.yaml#/components/schemas/Chat
    ChatRevision:
      $ref: ./domains/chat.yaml#/components/schemas/ChatRevision
    ChatPage:
      $ref: ./domains/chat.yaml#/components/schemas/ChatPage
    DirectChatRequest:
      $ref: ./domains/chat.yaml#/components/schemas/DirectChatRequest
    GroupTitle:
      $ref: ./domains/chat.yaml#/components/schemas/GroupTitle
    ChatUserIds:
      $ref: ./domains/chat.yaml#/components/schemas/ChatUserIds
    GroupChatRequest:
      $ref: ./domains/chat.yaml#/components/schemas/GroupChatRequest
    GroupChatUpdate:
      $ref: ./domains/chat.yaml#/components/schemas/GroupChatUpdate
    ChatMembershipUpdate:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMembershipUpdate
    ReadSequenceUpdate:
      $ref: ./domains/chat.yaml#/components/schemas/ReadSequenceUpdate
    ChatMembersRequest:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMembersRequest
    ChatMember:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMember
    ChatMemberList:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMemberList
    MessageKind:
      $ref: ./domains/chat.yaml#/components/schemas/MessageKind
    ChatMessage:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMessage
    GroupEventType:
      $ref: ./domains/chat.yaml#/components/schemas/GroupEventType
    GroupEvent:
      $ref: ./domains/chat.yaml#/components/schemas/GroupEvent
    ChatMessageList:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMessageList
    ChatSync:
      $ref: ./domains/chat.yaml#/components/schemas/ChatSync
    ChatMessageEdit:
      $ref: ./domains/chat.yaml#/components/schemas/ChatMessageEdit
    MessageSearchResult:
      $ref: ./domains/chat.yaml#/components/schemas/MessageSearchResult
    ChatSearchResults:
      $ref: ./domains/chat.yaml#/components/schemas/ChatSearchResults
    BlockedUserList:
      $ref: ./domains/chat.yaml#/components/schemas/BlockedUserList
    ChatClientEvents:
      $ref: ./domains/chat.yaml#/components/schemas/ChatClientEvents
    ChatEventResults:
      $ref: ./domains/chat.yaml#/components/schemas/ChatEventResults
    ChatServerEvents:
      $ref: ./domains/chat.yaml#/components/schemas/ChatServerEvents
    MessageSendEvent:
      $ref: ./domains/chat.yaml#/components/schemas/MessageSendEvent
    MessageStatusEvent:
      $ref: ./domains/chat.yaml#/components/schemas/MessageStatusEvent
    ChatEvent:
      $ref: ./domains/chat.yaml#/components/schemas/ChatEvent
    TypingEvent:
      $ref: ./domains/chat.yaml#/components/schemas/TypingEvent
    PresenceEvent:
      $ref: ./domains/chat.yaml#/components/schemas/PresenceEvent
    CommonErrorCode:
      $ref: ./domains/common.yaml#/components/schemas/CommonErrorCode
    Problem:
      $ref: ./domains/common.yaml#/components/schemas/Problem
    CurrencyCode:
      $ref: ./domains/common.yaml#/components/schemas/CurrencyCode
    CountryCode:
      $ref: ./domains/common.yaml#/components/schemas/CountryCode
    Language:
      $ref: ./domains/common.yaml#/components/schemas/Language
    PositiveAmountMinor:
      $ref: ./domains/common.yaml#/components/schemas/PositiveAmountMinor
    Money:
      $ref: ./domains/common.yaml#/components/schemas/Money
    Decimal:
      $ref: ./domains/common.yaml#/components/schemas/Decimal
    Pin:
      $ref: ./domains/common.yaml#/components/schemas/Pin
    Handle:
      $ref: ./domains/common.yaml#/components/schemas/Handle
    DisplayName:
      $ref: ./domains/common.yaml#/components/schemas/DisplayName
    TimeZone:
      $ref: ./domains/common.yaml#/components/schemas/TimeZone
    Note:
      $ref: ./domains/common.yaml#/components/schemas/Note
    UserSummary:
      $ref: ./domains/common.yaml#/components/schemas/UserSummary
    ExternalPaymentsStaffCode:
      $ref: ./domains/externalpayments.yaml#/components/schemas/ExternalPaymentsStaffCode
    ExternalPaymentsErrorCode:
      $ref: ./domains/externalpayments.yaml#/components/schemas/ExternalPaymentsErrorCode
    ExternalPayment:
      $ref: ./domains/externalpayments.yaml#/components/schemas/ExternalPayment
    PaymentInstructions:
      $ref: ./domains/externalpayments.yaml#/components/schemas/PaymentInstructions
    StalePayment:
      $ref: ./domains/externalpayments.yaml#/components/schemas/StalePayment
    StalePaymentPage:
      $ref: ./domains/externalpayments.yaml#/components/schemas/StalePaymentPage
    Chargeback:
      $ref: ./domains/externalpayments.yaml#/components/schemas/Chargeback
    ChargebackPage:
      $ref: ./domains/externalpayments.yaml#/components/schemas/ChargebackPage
    DebtWriteOff:
      $ref: ./domains/externalpayments.yaml#/components/schemas/DebtWriteOff
    DebtReduction:
      $ref: ./domains/externalpayments.yaml#/components/schemas/DebtReduction
    FilesErrorCode:
      $ref: ./domains/files.yaml#/components/schemas/FilesErrorCode
    FileVariant:
      $ref: ./domains/files.yaml#/components/schemas/FileVariant
    ImageSize:
      $ref: ./domains/files.yaml#/components/schemas/ImageSize
    StoredFile:
      $ref: ./domains/files.yaml#/components/schemas/StoredFile
    FundingErrorCode:
      $ref: ./domains/funding.yaml#/components/schemas/FundingErrorCode
    FundingDirection:
      $ref: ./domains/funding.yaml#/components/schemas/FundingDirection
    FundingChannel:
      $ref: ./domains/funding.yaml#/components/schemas/FundingChannel
    BankFieldFormat:
      $ref: ./domains/funding.yaml#/components/schemas/BankFieldFormat
    BankAccountFormat:
      $ref: ./domains/funding.yaml#/components/schemas/BankAccountFormat
    CountryRule:
      $ref: ./domains/funding.yaml#/components/schemas/CountryRule
    CountryRuleList:
      $ref: ./domains/funding.yaml#/components/schemas/CountryRuleList
    FundingAllowance:
      $ref: ./domains/funding.yaml#/components/schemas/FundingAllowance
    FundingRequest:
      $ref: ./domains/funding.yaml#/components/schemas/FundingRequest
    Beneficiary:
      $ref: ./domains/funding.yaml#/components/schemas/Beneficiary
    RecentBeneficiary:
      $ref: ./domains/funding.yaml#/components/schemas/RecentBeneficiary
    RecentBeneficiaryList:
      $ref: ./domains/funding.yaml#/components/schemas/RecentBeneficiaryList
    FxErrorCode:
      $ref: ./domains/fx.yaml#/components/schemas/FxErrorCode
    ExchangeRate:
      $ref: ./domains/fx.yaml#/components/schemas/ExchangeRate
    FixedSide:
      $ref: ./domains/fx.yaml#/components/schemas/FixedSide
    QuoteRequest:
      $ref: ./domains/fx.yaml#/components/schemas/QuoteRequest
    Quote:
      $ref: ./domains/fx.yaml#/components/schemas/Quote
    StoredRate:
      $ref: ./domains/fx.yaml#/components/schemas/StoredRate
    StoredRateList:
      $ref: ./domains/fx.yaml#/components/schemas/StoredRateList
    ImportStaffCode:
      $ref: ./domains/imports.yaml#/components/schemas/ImportStaffCode
    DecimalSeparator:
      $ref: ./domains/imports.yaml#/components/schemas/DecimalSeparator
    ImportColumn:
      $ref: ./domains/imports.yaml#/components/schemas/ImportColumn
    ImportFormat:
      $ref: ./domains/imports.yaml#/components/schemas/ImportFormat
    ImportCellError:
      $ref: ./domains/imports.yaml#/components/schemas/ImportCellError
    ParsedImportRow:
      $ref: ./domains/imports.yaml#/components/schemas/ParsedImportRow
    ImportResult:
      $ref: ./domains/imports.yaml#/components/schemas/ImportResult
    LinkedMethodsErrorCode:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/LinkedMethodsErrorCode
    LinkedMethodKind:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/LinkedMethodKind
    LinkedMethodStatus:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/LinkedMethodStatus
    LinkedMethod:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/LinkedMethod
    LinkedMethodList:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/LinkedMethodList
    CardSetup:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/CardSetup
    ExternalWalletRequest:
      $ref: ./domains/linkedmethods.yaml#/components/schemas/ExternalWalletRequest
    LoansErrorCode:
      $ref: ./domains/loans.yaml#/components/schemas/LoansErrorCode
    LoanStatus:
      $ref: ./domains/loans.yaml#/components/schemas/LoanStatus
    InstalmentStatus:
      $ref: ./domains/loans.yaml#/components/schemas/InstalmentStatus
    LoanOffer:
      $ref: ./domains/loans.yaml#/components/schemas/LoanOffer
    LoanTerms:
      $ref: ./domains/loans.yaml#/components/schemas/LoanTerms
    Instalment:
      $ref: ./domains/loans.yaml#/components/schemas/Instalment
    LoanPreview:
      $ref: ./domains/loans.yaml#/components/schemas/LoanPreview
    Loan:
      $ref: ./domains/loans.yaml#/components/schemas/Loan
    LoanOverview:
      $ref: ./domains/loans.yaml#/components/schemas/LoanOverview
    LoanRepayment:
      $ref: ./domains/loans.yaml#/components/schemas/LoanRepayment
    LoanRejection:
      $ref: ./domains/loans.yaml#/components/schemas/LoanRejection
    ConfiguredLoanOffer:
      $ref: ./domains/loans.yaml#/components/schemas/ConfiguredLoanOffer
    ConfiguredLoanOfferList:
      $ref: ./domains/loans.yaml#/components/schemas/ConfiguredLoanOfferList
    StaffLoan:
      $ref: ./domains/loans.yaml#/components/schemas/StaffLoan
    StaffLoanPage:
      $ref: ./domains/loans.yaml#/components/schemas/StaffLoanPage
    MerchantsErrorCode:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantsErrorCode
    MerchantsStaffCode:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantsStaffCode
    MerchantCode:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantCode
    Merchant:
      $ref: ./domains/merchants.yaml#/components/schemas/Merchant
    MerchantLookup:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantLookup
    Checkout:
      $ref: ./domains/merchants.yaml#/components/schemas/Checkout
    PurchaseRequest:
      $ref: ./domains/merchants.yaml#/components/schemas/PurchaseRequest
    MerchantRegistration:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantRegistration
    MerchantUpdate:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantUpdate
    MerchantAccount:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantAccount
    MerchantAccountPage:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantAccountPage
    MerchantQRCodeRequest:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantQRCodeRequest
    SingleUseOptions:
      $ref: ./domains/merchants.yaml#/components/schemas/SingleUseOptions
    MerchantQRCode:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantQRCode
    MerchantSettlementRequest:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantSettlementRequest
    MerchantSettlement:
      $ref: ./domains/merchants.yaml#/components/schemas/MerchantSettlement
    MoneyRequestsErrorCode:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestsErrorCode
    MoneyRequestsServerEvents:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestsServerEvents
    MoneyRequestDraft:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestDraft
    MoneyRequestShareDraft:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestShareDraft
    MoneyRequestPayment:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestPayment
    MoneyRequestStatus:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestStatus
    MoneyRequest:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequest
    MoneyRequestShare:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestShare
    MoneyRequestPage:
      $ref: ./domains/moneyrequests.yaml#/components/schemas/MoneyRequestPage
    NotificationsServerEvents:
      $ref: ./domains/notifications.yaml#/components/schemas/NotificationsServerEvents
    NotificationKind:
      $ref: ./domains/notifications.yaml#/components/schemas/NotificationKind
    OptionalNotificationKind:
      $ref: ./domains/notifications.yaml#/components/schemas/OptionalNotificationKind
    NotificationPreferences:
      $ref: ./domains/notifications.yaml#/components/schemas/NotificationPreferences
    NotificationPreferenceUpdate:
      $ref: ./domains/notifications.yaml#/components/schemas/NotificationPreferenceUpdate
    PushToken:
      $ref: ./domains/notifications.yaml#/components/schemas/PushToken
    UserNotification:
      $ref: ./domains/notifications.yaml#/components/schemas/UserNotification
    ParcelsErrorCode:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelsErrorCode
    ParcelsStaffCode:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelsStaffCode
    Warehouse:
      $ref: ./domains/parcels.yaml#/components/schemas/Warehouse
    HomeAddress:
      $ref: ./domains/parcels.yaml#/components/schemas/HomeAddress
    ParcelTariff:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelTariff
    ParcelTariffList:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelTariffList
    ForwardingAuthorization:
      $ref: ./domains/parcels.yaml#/components/schemas/ForwardingAuthorization
    ShippingAddress:
      $ref: ./domains/parcels.yaml#/components/schemas/ShippingAddress
    TrackingText:
      $ref: ./domains/parcels.yaml#/components/schemas/TrackingText
    ParcelDetails:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelDetails
    ParcelStatus:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelStatus
    ParcelHoldReason:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelHoldReason
    ParcelHold:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelHold
    ParcelEvent:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelEvent
    Parcel:
      $ref: ./domains/parcels.yaml#/components/schemas/Parcel
    ParcelPage:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelPage
    ParcelIntake:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelIntake
    ParcelStatusUpdate:
      $ref: ./domains/parcels.yaml#/components/schemas/ParcelStatusUpdate
    PaymentsErrorCode:
      $ref: ./domains/payments.yaml#/components/schemas/PaymentsErrorCode
    PaymentResolution:
      $ref: ./domains/payments.yaml#/components/schemas/PaymentResolution
    RealtimeServerEvents:
      $ref: ./domains/realtime.yaml#/components/schemas/RealtimeServerEvents
    QueryInvalidation:
      $ref: ./domains/realtime.yaml#/components/schemas/QueryInvalidation
    EventAcknowledgement:
      $ref: ./domains/realtime.yaml#/components/schemas/EventAcknowledgement
    RemindersErrorCode:
      $ref: ./domains/reminders.yaml#/components/schemas/RemindersErrorCode
    FactKind:
      $ref: ./domains/reminders.yaml#/components/schemas/FactKind
    Recurrence:
      $ref: ./domains/reminders.yaml#/components/schemas/Recurrence
    TimeOfDay:
      $ref: ./domains/reminders.yaml#/components/schemas/TimeOfDay
    FactInput:
      $ref: ./domains/reminders.yaml#/components/schemas/FactInput
    Fact:
      $ref: ./domains/reminders.yaml#/components/schemas/Fact
    FactList:
      $ref: ./domains/reminders.yaml#/components/schemas/FactList
    ReminderKind:
      $ref: ./domains/reminders.yaml#/components/schemas/ReminderKind
    ReminderStatus:
      $ref: ./domains/reminders.yaml#/components/schemas/ReminderStatus
    ReminderEvent:
      $ref: ./domains/reminders.yaml#/components/schemas/ReminderEvent
    Reminder:
      $ref: ./domains/reminders.yaml#/components/schemas/Reminder
    ReminderList:
      $ref: ./domains/reminders.yaml#/components/schemas/ReminderList
    SnoozeDuration:
      $ref: ./domains/reminders.yaml#/components/schemas/SnoozeDuration
    SnoozeRequest:
      $ref: ./domains/reminders.yaml#/components/schemas/SnoozeRequest
    DeviceScheduleEntry:
      $ref: ./domains/reminders.yaml#/components/schemas/DeviceScheduleEntry
    DeviceSchedule:
      $ref: ./domains/reminders.yaml#/components/schemas/DeviceSchedule
    ReversalStaffCode:
      $ref: ./domains/reversals.yaml#/components/schemas/ReversalStaffCode
    ReversalRequest:
      $ref: ./domains/reversals.yaml#/components/schemas/ReversalRequest
    StaffTransaction:
      $ref: ./domains/reversals.yaml#/components/schemas/StaffTransaction
    StaffTransactionPage:
      $ref: ./domains/reversals.yaml#/components/schemas/StaffTransactionPage
    LedgerViolationList:
      $ref: ./domains/reversals.yaml#/components/schemas/LedgerViolationList
    SecurityErrorCode:
      $ref: ./domains/security.yaml#/components/schemas/SecurityErrorCode
    Support:
      $ref: ./domains/security.yaml#/components/schemas/Support
    SecurityStatus:
      $ref: ./domains/security.yaml#/components/schemas/SecurityStatus
    PendingPinReset:
      $ref: ./domains/security.yaml#/components/schemas/PendingPinReset
    DeviceSession:
      $ref: ./domains/security.yaml#/components/schemas/DeviceSession
    DeviceSessionList:
      $ref: ./domains/security.yaml#/components/schemas/DeviceSessionList
    NewPin:
      $ref: ./domains/security.yaml#/components/schemas/NewPin
    RecoveryCode:
      $ref: ./domains/security.yaml#/components/schemas/RecoveryCode
    RecoveryCodeReset:
      $ref: ./domains/security.yaml#/components/schemas/RecoveryCodeReset
    ContactChange:
      $ref: ./domains/security.yaml#/components/schemas/ContactChange
    CodeConfirmation:
      $ref: ./domains/security.yaml#/components/schemas/CodeConfirmation
    PinResetCodeRequest:
      $ref: ./domains/security.yaml#/components/schemas/PinResetCodeRequest
    PinResetReceipt:
      $ref: ./domains/security.yaml#/components/schemas/PinResetReceipt
    StaffPinReset:
      $ref: ./domains/security.yaml#/components/schemas/StaffPinReset
    StaffPinResetPage:
      $ref: ./domains/security.yaml#/components/schemas/StaffPinResetPage
    TokenStaffCode:
      $ref: ./domains/staff.yaml#/components/schemas/TokenStaffCode
    StaffTokenName:
      $ref: ./domains/staff.yaml#/components/schemas/StaffTokenName
    StaffTokenRequest:
      $ref: ./domains/staff.yaml#/components/schemas/StaffTokenRequest
    StaffToken:
      $ref: ./domains/staff.yaml#/components/schemas/StaffToken
    StaffTokenList:
      $ref: ./domains/staff.yaml#/components/schemas/StaffTokenList
    IssuedStaffToken:
      $ref: ./domains/staff.yaml#/components/schemas/IssuedStaffToken
    AuditEntry:
      $ref: ./domains/staff.yaml#/components/schemas/AuditEntry
    AuditEntryPage:
      $ref: ./domains/staff.yaml#/components/schemas/AuditEntryPage
    StatementsErrorCode:
      $ref: ./domains/statements.yaml#/components/schemas/StatementsErrorCode
    StatementSummary:
      $ref: ./domains/statements.yaml#/components/schemas/StatementSummary
    CalendarMonth:
      $ref: ./domains/statements.yaml#/components/schemas/CalendarMonth
    SpendingHistory:
      $ref: ./domains/statements.yaml#/components/schemas/SpendingHistory
    MonthlySpending:
      $ref: ./domains/statements.yaml#/components/schemas/MonthlySpending
    TypeSpending:
      $ref: ./domains/statements.yaml#/components/schemas/TypeSpending
    PublicConfig:
      $ref: ./domains/system.yaml#/components/schemas/PublicConfig
    FeatureAvailability:
      $ref: ./domains/system.yaml#/components/schemas/FeatureAvailability
    TransfersErrorCode:
      $ref: ./domains/transfers.yaml#/components/schemas/TransfersErrorCode
    TransferRequest:
      $ref: ./domains/transfers.yaml#/components/schemas/TransferRequest
    ExchangeRequest:
      $ref: ./domains/transfers.yaml#/components/schemas/ExchangeRequest
    RecentRecipientList:
      $ref: ./domains/transfers.yaml#/components/schemas/RecentRecipientList
    RecentRecipient:
      $ref: ./domains/transfers.yaml#/components/schemas/RecentRecipient
    TransferCard:
      $ref: ./domains/transfers.yaml#/components/schemas/TransferCard
    UsersErrorCode:
      $ref: ./domains/users.yaml#/components/schemas/UsersErrorCode
    Profile:
      $ref: ./domains/users.yaml#/components/schemas/Profile
    ProfileUpdate:
      $ref: ./domains/users.yaml#/components/schemas/ProfileUpdate
    UserLookup:
      $ref: ./domains/users.yaml#/components/schemas/UserLookup
    WalletErrorCode:
      $ref: ./domains/wallet.yaml#/components/schemas/WalletErrorCode
    Wallet:
      $ref: ./domains/wallet.yaml#/components/schemas/Wallet
    Balance:
      $ref: ./domains/wallet.yaml#/components/schemas/Balance
    TransactionType:
      $ref: ./domains/wallet.yaml#/components/schemas/TransactionType
    TransactionStatus:
      $ref: ./domains/wallet.yaml#/components/schemas/TransactionStatus
    TransactionDirection:
      $ref: ./domains/wallet.yaml#/components/schemas/TransactionDirection
    Transaction:
      $ref: ./domains/wallet.yaml#/components/schemas/Transaction
    Conversion:
      $ref: ./domains/wallet.yaml#/components/schemas/Conversion
    TransactionPage:
      $ref: ./domains/wallet.yaml#/components/schemas/TransactionPage
    WidgetType:
      $ref: ./domains/widgets.yaml#/components/schemas/WidgetType
    WidgetColor:
      $ref: ./domains/widgets.yaml#/components/schemas/WidgetColor
    Widget:
      $ref: ./domains/widgets.yaml#/components/schemas/Widget
    WidgetLayout:
      $ref: ./domains/widgets.yaml#/components/schemas/WidgetLayout
    BalanceHistory:
      $ref: ./domains/widgets.yaml#/components/schemas/BalanceHistory
    ErrorCode:
      oneOf:
        - $ref: "#/components/schemas/AccountClosureErrorCode"
        - $ref: "#/components/schemas/AuthErrorCode"
        - $ref: "#/components/schemas/BillsErrorCode"
        - $ref: "#/components/schemas/CallBillingErrorCode"
        - $ref: "#/components/schemas/CallsErrorCode"
        - $ref: "#/components/schemas/ChatErrorCode"
        - $ref: "#/components/schemas/CommonErrorCode"
        - $ref: "#/components/schemas/ExternalPaymentsErrorCode"
        - $ref: "#/components/schemas/FilesErrorCode"
        - $ref: "#/components/schemas/FundingErrorCode"
        - $ref: "#/components/schemas/FxErrorCode"
        - $ref: "#/components/schemas/LinkedMethodsErrorCode"
        - $ref: "#/components/schemas/LoansErrorCode"
        - $ref: "#/components/schemas/MerchantsErrorCode"
        - $ref: "#/components/schemas/MoneyRequestsErrorCode"
        - $ref: "#/components/schemas/ParcelsErrorCode"
        - $ref: "#/components/schemas/PaymentsErrorCode"
        - $ref: "#/components/schemas/RemindersErrorCode"
        - $ref: "#/components/schemas/SecurityErrorCode"
        - $ref: "#/components/schemas/StatementsErrorCode"
        - $ref: "#/components/schemas/TransfersErrorCode"
        - $ref: "#/components/schemas/UsersErrorCode"
        - $ref: "#/components/schemas/WalletErrorCode"
paths:
  /me/closure:
    $ref: ./domains/accountclosure.yaml#/paths/~1me~1closure
  /me/closure/call-credit-refund:
    $ref: ./domains/accountclosure.yaml#/paths/~1me~1closure~1call-credit-refund
  /assistant/messages:
    $ref: ./domains/assistant.yaml#/paths/~1assistant~1messages
  /assistant/messages/{messageId}:
    $ref: ./domains/assistant.yaml#/paths/~1assistant~1messages~1{messageId}
  /assistant/read-marker:
    $ref: ./domains/assistant.yaml#/paths/~1assistant~1read-marker
  /assistant/alerts:
    $ref: ./domains/assistant.yaml#/paths/~1assistant~1alerts
  /assistant/spending:
    $ref: ./domains/assistant.yaml#/paths/~1assistant~1spending
  /auth/code:
    $ref: ./domains/auth.yaml#/paths/~1auth~1code
  /auth/verify:
    $ref: ./domains/auth.yaml#/paths/~1auth~1verify
  /auth/handles/{handle}:
    $ref: ./domains/auth.yaml#/paths/~1auth~1handles~1{handle}
  /auth/register:
    $ref: ./domains/auth.yaml#/paths/~1auth~1register
  /auth/pin/verify:
    $ref: ./domains/auth.yaml#/paths/~1auth~1pin~1verify
  /auth/device-key:
    $ref: ./domains/auth.yaml#/paths/~1auth~1device-key
  /auth/session:
    $ref: ./domains/auth.yaml#/paths/~1auth~1session
  /me/avatar:
    $ref: ./domains/avatars.yaml#/paths/~1me~1avatar
  /billers:
    $ref: ./domains/bills.yaml#/paths/~1billers
  /billers/{billerId}:
    $ref: ./domains/bills.yaml#/paths/~1billers~1{billerId}
  /bill-payments:
    $ref: ./domains/bills.yaml#/paths/~1bill-payments
  /saved-billers:
    $ref: ./domains/bills.yaml#/paths/~1saved-billers
  /saved-billers/{savedBillerId}:
    $ref: ./domains/bills.yaml#/paths/~1saved-billers~1{savedBillerId}
  /staff/billers:
    $ref: ./domains/bills.yaml#/paths/~1staff~1billers
  /call-account:
    $ref: ./domains/callbilling.yaml#/paths/~1call-account
  /call-credit/purchases:
    $ref: ./domains/callbilling.yaml#/paths/~1call-credit~1purchases
  /phone/link:
    $ref: ./domains/callbilling.yaml#/paths/~1phone~1link
  /phone/verify:
    $ref: ./domains/callbilling.yaml#/paths/~1phone~1verify
  /call-rates:
    $ref: ./domains/callbilling.yaml#/paths/~1call-rates
  /call-rates/lookup:
    $ref: ./domains/callbilling.yaml#/paths/~1call-rates~1lookup
  /calls:
    $ref: ./domains/calls.yaml#/paths/~1calls
  /chats:
    $ref: ./domains/chat.yaml#/paths/~1chats
  /direct-chats:
    $ref: ./domains/chat.yaml#/paths/~1direct-chats
  /group-chats:
    $ref: ./domains/chat.yaml#/paths/~1group-chats
  /chats/{chatId}:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}
  /chats/{chatId}/membership:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1membership
  /chats/{chatId}/read-sequence:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1read-sequence
  /chats/{chatId}/members:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1members
  /chats/{chatId}/members/{userId}:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1members~1{userId}
  /chats/{chatId}/sync:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1sync
  /chats/{chatId}/messages:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1messages
  /chats/{chatId}/messages/{messageId}:
    $ref: ./domains/chat.yaml#/paths/~1chats~1{chatId}~1messages~1{messageId}
  /chat-search:
    $ref: ./domains/chat.yaml#/paths/~1chat-search
  /blocked-users:
    $ref: ./domains/chat.yaml#/paths/~1blocked-users
  /blocked-users/{userId}:
    $ref: ./domains/chat.yaml#/paths/~1blocked-users~1{userId}
  /external-payments/{paymentId}:
    $ref: ./domains/externalpayments.yaml#/paths/~1external-payments~1{paymentId}
  /external-payments/{paymentId}/cancel:
    $ref: ./domains/externalpayments.yaml#/paths/~1external-payments~1{paymentId}~1cancel
  /provider/webhooks:
    $ref: ./domains/externalpayments.yaml#/paths/~1provider~1webhooks
  /staff/stale-payments:
    $ref: ./domains/externalpayments.yaml#/paths/~1staff~1stale-payments
  /staff/chargebacks:
    $ref: ./domains/externalpayments.yaml#/paths/~1staff~1chargebacks
  /staff/chargebacks/{paymentId}/collection:
    $ref: ./domains/externalpayments.yaml#/paths/~1staff~1chargebacks~1{paymentId}~1collection
  /staff/chargebacks/{paymentId}/write-off:
    $ref: ./domains/externalpayments.yaml#/paths/~1staff~1chargebacks~1{paymentId}~1write-off
  /files:
    $ref: ./domains/files.yaml#/paths/~1files
  /files/{fileId}:
    $ref: ./domains/files.yaml#/paths/~1files~1{fileId}
  /files/{fileId}/{variant}:
    $ref: ./domains/files.yaml#/paths/~1files~1{fileId}~1{variant}
  /country-rules:
    $ref: ./domains/funding.yaml#/paths/~1country-rules
  /funding-allowance:
    $ref: ./domains/funding.yaml#/paths/~1funding-allowance
  /recent-beneficiaries:
    $ref: ./domains/funding.yaml#/paths/~1recent-beneficiaries
  /top-ups:
    $ref: ./domains/funding.yaml#/paths/~1top-ups
  /cash-outs:
    $ref: ./domains/funding.yaml#/paths/~1cash-outs
  /staff/country-rules:
    $ref: ./domains/funding.yaml#/paths/~1staff~1country-rules
  /rates/{sourceCurrency}/{targetCurrency}:
    $ref: ./domains/fx.yaml#/paths/~1rates~1{sourceCurrency}~1{targetCurrency}
  /quotes:
    $ref: ./domains/fx.yaml#/paths/~1quotes
  /staff/rates:
    $ref: ./domains/fx.yaml#/paths/~1staff~1rates
  /staff/imports/{importName}:
    $ref: ./domains/imports.yaml#/paths/~1staff~1imports~1{importName}
  /linked-methods:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods
  /linked-methods/cards:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods~1cards
  /linked-methods/wallets:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods~1wallets
  /linked-methods/{methodId}:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods~1{methodId}
  /linked-methods/{methodId}/refresh:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods~1{methodId}~1refresh
  /linked-methods/{methodId}/default:
    $ref: ./domains/linkedmethods.yaml#/paths/~1linked-methods~1{methodId}~1default
  /loans:
    $ref: ./domains/loans.yaml#/paths/~1loans
  /loan-previews:
    $ref: ./domains/loans.yaml#/paths/~1loan-previews
  /loans/{loanId}:
    $ref: ./domains/loans.yaml#/paths/~1loans~1{loanId}
  /loans/{loanId}/withdrawal:
    $ref: ./domains/loans.yaml#/paths/~1loans~1{loanId}~1withdrawal
  /loans/{loanId}/repayments:
    $ref: ./domains/loans.yaml#/paths/~1loans~1{loanId}~1repayments
  /staff/loan-offers:
    $ref: ./domains/loans.yaml#/paths/~1staff~1loan-offers
  /staff/loans:
    $ref: ./domains/loans.yaml#/paths/~1staff~1loans
  /staff/loans/{loanId}/approval:
    $ref: ./domains/loans.yaml#/paths/~1staff~1loans~1{loanId}~1approval
  /staff/loans/{loanId}/rejection:
    $ref: ./domains/loans.yaml#/paths/~1staff~1loans~1{loanId}~1rejection
  /merchants/lookup:
    $ref: ./domains/merchants.yaml#/paths/~1merchants~1lookup
  /purchases:
    $ref: ./domains/merchants.yaml#/paths/~1purchases
  /staff/merchants:
    $ref: ./domains/merchants.yaml#/paths/~1staff~1merchants
  /staff/merchants/{merchantCode}:
    $ref: ./domains/merchants.yaml#/paths/~1staff~1merchants~1{merchantCode}
  /staff/merchants/{merchantCode}/qr-codes:
    $ref: ./domains/merchants.yaml#/paths/~1staff~1merchants~1{merchantCode}~1qr-codes
  /staff/merchants/{merchantCode}/settlements:
    $ref: ./domains/merchants.yaml#/paths/~1staff~1merchants~1{merchantCode}~1settlements
  /money-requests:
    $ref: ./domains/moneyrequests.yaml#/paths/~1money-requests
  /money-requests/{requestId}:
    $ref: ./domains/moneyrequests.yaml#/paths/~1money-requests~1{requestId}
  /money-requests/{requestId}/pay:
    $ref: ./domains/moneyrequests.yaml#/paths/~1money-requests~1{requestId}~1pay
  /money-requests/{requestId}/decline:
    $ref: ./domains/moneyrequests.yaml#/paths/~1money-requests~1{requestId}~1decline
  /money-requests/{requestId}/cancel:
    $ref: ./domains/moneyrequests.yaml#/paths/~1money-requests~1{requestId}~1cancel
  /notifications/preferences:
    $ref: ./domains/notifications.yaml#/paths/~1notifications~1preferences
  /notifications/preferences/{kind}:
    $ref: ./domains/notifications.yaml#/paths/~1notifications~1preferences~1{kind}
  /notifications/push-token:
    $ref: ./domains/notifications.yaml#/paths/~1notifications~1push-token
  /shipping-address:
    $ref: ./domains/parcels.yaml#/paths/~1shipping-address
  /parcel-tariffs:
    $ref: ./domains/parcels.yaml#/paths/~1parcel-tariffs
  /parcels:
    $ref: ./domains/parcels.yaml#/paths/~1parcels
  /parcels/{parcelId}:
    $ref: ./domains/parcels.yaml#/paths/~1parcels~1{parcelId}
  /parcels/{parcelId}/accept:
    $ref: ./domains/parcels.yaml#/paths/~1parcels~1{parcelId}~1accept
  /parcels/{parcelId}/decline:
    $ref: ./domains/parcels.yaml#/paths/~1parcels~1{parcelId}~1decline
  /staff/warehouse:
    $ref: ./domains/parcels.yaml#/paths/~1staff~1warehouse
  /staff/parcel-tariffs:
    $ref: ./domains/parcels.yaml#/paths/~1staff~1parcel-tariffs
  /staff/parcels:
    $ref: ./domains/parcels.yaml#/paths/~1staff~1parcels
  /staff/parcels/{parcelId}:
    $ref: ./domains/parcels.yaml#/paths/~1staff~1parcels~1{parcelId}
  /payments/{idempotencyKey}/resolve:
    $ref: ./domains/payments.yaml#/paths/~1payments~1{idempotencyKey}~1resolve
  /socket.io:
    $ref: ./domains/realtime.yaml#/paths/~1socket.io
  /facts:
    $ref: ./domains/reminders.yaml#/paths/~1facts
  /facts/{factId}:
    $ref: ./domains/reminders.yaml#/paths/~1facts~1{factId}
  /reminders:
    $ref: ./domains/reminders.yaml#/paths/~1reminders
  /reminders/device-schedule:
    $ref: ./domains/reminders.yaml#/paths/~1reminders~1device-schedule
  /reminders/{reminderId}/snooze:
    $ref: ./domains/reminders.yaml#/paths/~1reminders~1{reminderId}~1snooze
  /reminders/{reminderId}/dismiss:
    $ref: ./domains/reminders.yaml#/paths/~1reminders~1{reminderId}~1dismiss
  /staff/transactions:
    $ref: ./domains/reversals.yaml#/paths/~1staff~1transactions
  /staff/transactions/{transactionId}/reversal:
    $ref: ./domains/reversals.yaml#/paths/~1staff~1transactions~1{transactionId}~1reversal
  /staff/ledger/violations:
    $ref: ./domains/reversals.yaml#/paths/~1staff~1ledger~1violations
  /support:
    $ref: ./domains/security.yaml#/paths/~1support
  /me/security:
    $ref: ./domains/security.yaml#/paths/~1me~1security
  /me/sessions:
    $ref: ./domains/security.yaml#/paths/~1me~1sessions
  /me/sessions/{sessionId}:
    $ref: ./domains/security.yaml#/paths/~1me~1sessions~1{sessionId}
  /me/pin:
    $ref: ./domains/security.yaml#/paths/~1me~1pin
  /me/recovery-code:
    $ref: ./domains/security.yaml#/paths/~1me~1recovery-code
  /me/contact/code:
    $ref: ./domains/security.yaml#/paths/~1me~1contact~1code
  /me/contact:
    $ref: ./domains/security.yaml#/paths/~1me~1contact
  /me/freeze:
    $ref: ./domains/security.yaml#/paths/~1me~1freeze
  /pin-reset/code:
    $ref: ./domains/security.yaml#/paths/~1pin-reset~1code
  /pin-reset/verification:
    $ref: ./domains/security.yaml#/paths/~1pin-reset~1verification
  /pin-reset/device-key:
    $ref: ./domains/security.yaml#/paths/~1pin-reset~1device-key
  /pin-reset/recovery-code:
    $ref: ./domains/security.yaml#/paths/~1pin-reset~1recovery-code
  /pin-reset/requests:
    $ref: ./domains/security.yaml#/paths/~1pin-reset~1requests
  /staff/pin-resets:
    $ref: ./domains/security.yaml#/paths/~1staff~1pin-resets
  /staff/pin-resets/{reference}:
    $ref: ./domains/security.yaml#/paths/~1staff~1pin-resets~1{reference}
  /staff/pin-resets/{reference}/approval:
    $ref: ./domains/security.yaml#/paths/~1staff~1pin-resets~1{reference}~1approval
  /staff/accounts/{handle}/freeze:
    $ref: ./domains/security.yaml#/paths/~1staff~1accounts~1{handle}~1freeze
  /staff/accounts/{handle}/sessions:
    $ref: ./domains/security.yaml#/paths/~1staff~1accounts~1{handle}~1sessions
  /staff/tokens:
    $ref: ./domains/staff.yaml#/paths/~1staff~1tokens
  /staff/tokens/{tokenName}:
    $ref: ./domains/staff.yaml#/paths/~1staff~1tokens~1{tokenName}
  /staff/audit-entries:
    $ref: ./domains/staff.yaml#/paths/~1staff~1audit-entries
  /statement:
    $ref: ./domains/statements.yaml#/paths/~1statement
  /statement/csv:
    $ref: ./domains/statements.yaml#/paths/~1statement~1csv
  /spending:
    $ref: ./domains/statements.yaml#/paths/~1spending
  /health/live:
    $ref: ./domains/system.yaml#/paths/~1health~1live
  /health/ready:
    $ref: ./domains/system.yaml#/paths/~1health~1ready
  /config:
    $ref: ./domains/system.yaml#/paths/~1config
  /transfers:
    $ref: ./domains/transfers.yaml#/paths/~1transfers
  /transfers/recipients:
    $ref: ./domains/transfers.yaml#/paths/~1transfers~1recipients
  /exchanges:
    $ref: ./domains/transfers.yaml#/paths/~1exchanges
  /me:
    $ref: ./domains/users.yaml#/paths/~1me
  /users/lookup:
    $ref: ./domains/users.yaml#/paths/~1users~1lookup
  /wallet:
    $ref: ./domains/wallet.yaml#/paths/~1wallet
  /wallet/balances/{currency}:
    $ref: ./domains/wallet.yaml#/paths/~1wallet~1balances~1{currency}
  /transactions:
    $ref: ./domains/wallet.yaml#/paths/~1transactions
  /transactions/{transactionId}:
    $ref: ./domains/wallet.yaml#/paths/~1transactions~1{transactionId}
  /widgets:
    $ref: ./domains/widgets.yaml#/paths/~1widgets
  /widgets/balance-history:
    $ref: ./domains/widgets.yaml#/paths/~1widgets~1balance-history
