package merchants

import (
	"net/http"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrQRCodeMalformed    = problem.New(http.StatusUnprocessableEntity, merchantsapi.MerchantsErrorCodeQrCodeMalformed, "payload is not a valid QR code")
	ErrQRCodeOtherNetwork = problem.New(http.StatusUnprocessableEntity, merchantsapi.MerchantsErrorCodeQrCodeOtherNetwork, "QR code has no Tidewire account")
	ErrQRCodeExpired      = problem.New(http.StatusConflict, merchantsapi.MerchantsErrorCodeQrCodeExpired, "dynamic QR code has expired")
	ErrQRCodeAlreadyPaid  = problem.New(http.StatusConflict, merchantsapi.MerchantsErrorCodeQrCodeAlreadyPaid, "dynamic QR code is already paid")
	ErrMerchantNotFound   = problem.New(http.StatusNotFound, merchantsapi.MerchantsErrorCodeMerchantNotFound, "merchant does not exist")
	ErrMerchantSuspended  = problem.New(http.StatusConflict, merchantsapi.MerchantsErrorCodeMerchantSuspended, "merchant is suspended")
	ErrNothingToSettle    = problem.New(http.StatusConflict, merchantsapi.MerchantsStaffCodeNothingToSettle, "unsettled balance is not positive")
	ErrAlreadySettled     = problem.New(http.StatusConflict, merchantsapi.MerchantsStaffCodeAlreadySettled, "reference was used for an earlier settlement")
)
