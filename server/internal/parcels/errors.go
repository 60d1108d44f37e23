package parcels

import (
	"net/http"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrTrackingNumberInvalid  = problem.New(http.StatusUnprocessableEntity, parcelsapi.ParcelsErrorCodeTrackingNumberInvalid, "text has no tracking number of 8 to 40 letters and digits")
	ErrAlreadyAdded           = problem.New(http.StatusConflict, parcelsapi.ParcelsErrorCodeParcelAlreadyAdded, "an undelivered parcel has this tracking number")
	ErrAlreadyArrived         = problem.New(http.StatusConflict, parcelsapi.ParcelsErrorCodeParcelAlreadyArrived, "parcel status is past expected")
	ErrAlreadyAccepted        = problem.New(http.StatusConflict, parcelsapi.ParcelsErrorCodeParcelAlreadyAccepted, "parcel does not await acceptance")
	ErrLimitReached           = problem.New(http.StatusUnprocessableEntity, parcelsapi.ParcelsErrorCodeParcelLimitReached, "expected parcel count is at the limit")
	ErrDestinationUnsupported = problem.New(http.StatusUnprocessableEntity, parcelsapi.ParcelsErrorCodeParcelDestinationUnsupported, "country has no tariff")
	ErrTariffChanged          = problem.New(http.StatusConflict, parcelsapi.ParcelsErrorCodeParcelTariffChanged, "tariff differs from the current one")

	ErrSuiteNotFound  = problem.New(http.StatusNotFound, parcelsapi.ParcelsStaffCodeSuiteNotFound, "suite code is not assigned")
	ErrStatusConflict = problem.New(http.StatusConflict, parcelsapi.ParcelsStaffCodeParcelStatusConflict, "parcel status does not permit the operation")
)
