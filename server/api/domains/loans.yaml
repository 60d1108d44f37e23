openapi: 3.0.3
info: { title: Loans, version: 1.0.0 }
paths:
  /loans:
    get:
      operationId: getLoanOverview
      responses:
        '200':
          description: The offers, every open loan and the 20 latest closed ones, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoanOverview' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createLoan
      summary: Applies for a loan. Below the automatic-approval amount it is paid out at once.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoanTerms' }
      responses:
        '201':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /loan-previews:
    post:
      operationId: previewLoan
      summary: Checks the terms and returns the schedule of a loan that is paid out today.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoanTerms' }
      responses:
        '200':
          description: The schedule and the cost.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoanPreview' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /loans/{loanId}:
    get:
      operationId: getLoan
      parameters:
        - { name: loanId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /loans/{loanId}/withdrawal:
    post:
      operationId: withdrawLoan
      summary: Withdraws an application that staff have not decided.
      parameters:
        - { name: loanId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /loans/{loanId}/repayments:
    post:
      operationId: repayLoan
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - { name: loanId, in: path, required: true, schema: { type: string, format: uuid } }
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoanRepayment' }
      responses:
        '201':
          description: The borrower's transaction.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/loan-offers:
    get:
      operationId: listConfiguredLoanOffers
      security: [{ staff: [] }]
      responses:
        '200':
          description: The offers in currency order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConfiguredLoanOfferList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/loans:
    get:
      operationId: listStaffLoans
      security: [{ staff: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/LoanStatus' } }
        - { name: handle, in: query, schema: { $ref: './common.yaml#/components/schemas/Handle' } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The loans, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffLoanPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/loans/{loanId}/approval:
    post:
      operationId: approveLoan
      summary: Approves an application and pays it out.
      security: [{ staff: [] }]
      parameters:
        - { name: loanId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/loans/{loanId}/rejection:
    post:
      operationId: rejectLoan
      security: [{ staff: [] }]
      parameters:
        - { name: loanId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoanRejection' }
      responses:
        '200':
          description: The loan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Loan' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    LoansErrorCode:
      type: string
      enum:
        - loan_offer_changed
        - loan_below_minimum
        - loan_limit_exceeded
        - loan_term_too_long
        - loan_count_exceeded
        - loan_overdue
        - loan_already_decided
        - loan_not_repayable
        - loan_payoff_mismatch
    LoanStatus:
      description: Approval pays a loan out in the same transaction, so an approved loan is `active`.
      type: string
      enum: [applied, active, overdue, repaid, rejected, withdrawn]
    InstalmentStatus:
      type: string
      enum: [due, paid, late]
    LoanOffer:
      type: object
      required:
        [currency, minMinor, limitMinor, availableMinor, aprPercent, minTermMonths, maxTermMonths]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        minMinor: { type: integer, format: int64 }
        limitMinor: { type: integer, format: int64 }
        availableMinor:
          description: The limit less the caller's applications and unpaid principal in all currencies.
          type: integer
          format: int64
        aprPercent: { $ref: './common.yaml#/components/schemas/Decimal' }
        minTermMonths: { type: integer }
        maxTermMonths: { type: integer }
    LoanTerms:
      type: object
      required: [currency, principalMinor, termMonths, aprPercent]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        principalMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        termMonths: { type: integer, minimum: 1, maximum: 60 }
        aprPercent: { $ref: './common.yaml#/components/schemas/Decimal' }
    Instalment:
      type: object
      required: [dueDate, amountMinor, interestMinor, paidMinor, status]
      properties:
        dueDate: { type: string, format: date }
        amountMinor: { type: integer, format: int64, description: Includes the interest. }
        interestMinor: { type: integer, format: int64 }
        paidMinor: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/InstalmentStatus' }
    LoanPreview:
      type: object
      required: [instalments, interestMinor, isApprovedAutomatically]
      properties:
        instalments: { type: array, items: { $ref: '#/components/schemas/Instalment' } }
        interestMinor: { type: integer, format: int64 }
        isApprovedAutomatically: { type: boolean }
    Loan:
      type: object
      required:
        [
          id,
          status,
          currency,
          principalMinor,
          aprPercent,
          termMonths,
          interestMinor,
          outstandingMinor,
          payoffMinor,
          instalments,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/LoanStatus' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        principalMinor: { type: integer, format: int64 }
        aprPercent: { $ref: './common.yaml#/components/schemas/Decimal' }
        termMonths: { type: integer }
        interestMinor:
          { type: integer, format: int64, description: The interest of all instalments. }
        outstandingMinor: { type: integer, format: int64, description: The unpaid principal. }
        payoffMinor:
          { type: integer, format: int64, description: What repays the loan in full today. }
        instalments:
          description: Empty until the loan is paid out.
          type: array
          items: { $ref: '#/components/schemas/Instalment' }
        nextInstalment: { $ref: '#/components/schemas/Instalment' }
        rejectionReason: { type: string }
        disbursalTransactionId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    LoanOverview:
      type: object
      required: [offers, loans]
      properties:
        offers: { type: array, items: { $ref: '#/components/schemas/LoanOffer' } }
        loans: { type: array, items: { $ref: '#/components/schemas/Loan' } }
    LoanRepayment:
      type: object
      required: [amountMinor]
      properties:
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        isPayoff: { type: boolean, description: Rejects an amount that would leave the loan open. }
        quoteId: { type: string, format: uuid }
    LoanRejection:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 300, description: The applicant reads it. }
    ConfiguredLoanOffer:
      type: object
      required: [offer, autoApprovalMinor]
      properties:
        offer: { $ref: '#/components/schemas/LoanOffer' }
        autoApprovalMinor: { type: integer, format: int64 }
    ConfiguredLoanOfferList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ConfiguredLoanOffer' } }
    StaffLoan:
      type: object
      required: [user, loan]
      properties:
        user: { $ref: './common.yaml#/components/schemas/UserSummary' }
        loan: { $ref: '#/components/schemas/Loan' }
    StaffLoanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffLoan' } }
        nextCursor: { type: string }
