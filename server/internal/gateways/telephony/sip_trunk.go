package telephony

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/emiago/diago"
	"github.com/emiago/diago/media"
	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"

	"tidewire/server/internal/calls"
)

const hangUpTimeout = 10 * time.Second

// sipTrunk places outgoing calls on one SIP trunk.
type sipTrunk struct {
	config        SIPConfig
	trunkURI      sip.Uri
	userAgent     *sipgo.UserAgent
	endpoint      *diago.Diago
	stopListening context.CancelFunc
}

func newSIPTrunk(network NetworkConfig, config SIPConfig, logger *slog.Logger) (trunk *sipTrunk, err error) {
	trunk = &sipTrunk{config: config}
	if err := sip.ParseUri("sip:"+config.TrunkAddress, &trunk.trunkURI); err != nil {
		return nil, fmt.Errorf("SIP_TRUNK_ADDRESS must be a host with an optional port: %w", err)
	}
	if trunk.userAgent, err = sipgo.NewUA(sipgo.WithUserAgent(config.Username)); err != nil {
		return nil, fmt.Errorf("create SIP user agent: %w", err)
	}
	transport := diago.Transport{Transport: config.Transport, BindHost: network.BindIP.String(), BindPort: int(config.Port)}
	if network.PublicIP.IsValid() {
		transport.ExternalHost = network.PublicIP.String()
	}
	trunk.endpoint = diago.NewDiago(trunk.userAgent, diago.WithLogger(logger), diago.WithTransport(transport),
		diago.WithMediaConfig(diago.MediaConfig{Codecs: []media.Codec{media.CodecAudioUlaw, media.CodecTelephoneEvent8000}}))

	ctx, stopListening := context.WithCancel(context.Background())
	trunk.stopListening = stopListening
	// diago rejects an incoming call when its handler returns.
	if err := trunk.endpoint.ServeBackground(ctx, func(*diago.DialogServerSession) {}); err != nil {
		return nil, errors.Join(fmt.Errorf("listen on TELEPHONY_BIND_IP and SIP_PORT: %w", err), trunk.Close())
	}
	return trunk, nil
}

func (t *sipTrunk) Close() error {
	defer t.stopListening()
	return t.userAgent.Close()
}

func (t *sipTrunk) RunCall(ctx context.Context, call TrunkCall) (status calls.Status, err error) {
	recipient := *t.trunkURI.Clone()
	recipient.User = call.PhoneNumber
	dialog, err := t.endpoint.NewDialog(recipient, diago.NewDialogOptions{Transport: t.config.Transport})
	if err != nil {
		return calls.StatusFailed, fmt.Errorf("create SIP dialog: %w", err)
	}
	defer func() { err = errors.Join(err, closeDialog(ctx, dialog)) }()

	relay, err := t.inviteCallee(ctx, dialog, call)
	if ctx.Err() != nil {
		return calls.StatusCompleted, nil //nolint:nilerr // The error is the result of the hang-up.
	}
	if err != nil {
		return classifyInviteError(err)
	}
	call.ReportProgress(calls.StatusConnected)
	return relay.forwardToTrunk(ctx, dialog.Context().Done(), t.config.MediaTimeout)
}

// inviteCallee returns once the call is answered. Early media, such as a carrier's announcement,
// reaches the app before that.
func (t *sipTrunk) inviteCallee(ctx context.Context, dialog *diago.DialogClientSession, call TrunkCall) (*sipRelay, error) {
	options := diago.InviteClientOptions{
		Username:         t.config.Username,
		Password:         t.config.Password,
		EarlyMediaDetect: true,
		Headers: []sip.Header{
			sip.NewHeader("P-Asserted-Identity", fmt.Sprintf("<sip:%s@%s;user=phone>", call.CallerNumber, t.trunkURI.Host)),
		},
		OnResponse: func(response *sip.Response) error {
			if response.StatusCode == sip.StatusRinging {
				call.ReportProgress(calls.StatusRinging)
			}
			return nil
		},
	}
	options.WithCaller("", call.CallerNumber, t.trunkURI.Host)

	dialogMedia, err := dialog.Invite(ctx, options)
	hasEarlyMedia := errors.Is(err, diago.ErrClientEarlyMedia)
	if err != nil && !hasEarlyMedia {
		return nil, err
	}
	if dialogMedia.RTPPacketReader == nil {
		return nil, errors.New("answer has no usable media")
	}
	relay := newSIPRelay(dialogMedia, call)
	if hasEarlyMedia {
		if err := playEarlyMedia(ctx, dialog, relay); err != nil {
			return nil, err
		}
	}
	if err := dialog.Ack(ctx); err != nil {
		return nil, err
	}
	return relay, relay.startReading()
}

// playEarlyMedia returns at the final response. diago applies the answer's SDP to the running media
// session without a lock, so the RTP reader and the RTCP monitor stop before that.
func playEarlyMedia(ctx context.Context, dialog *diago.DialogClientSession, relay *sipRelay) error {
	if err := relay.startReading(); err != nil {
		return err
	}
	err := dialog.WaitAnswer(ctx, relay.dialogMedia, sipgo.AnswerOptions{
		OnResponse: func(response *sip.Response) error {
			if !response.IsSuccess() {
				return nil
			}
			return errors.Join(relay.stopReading(), relay.dialogMedia.RTPSession().MonitorClose())
		},
	})
	if err != nil {
		return err
	}
	return restartRTCPMonitor(relay.dialogMedia)
}

// restartRTCPMonitor continues on a fork, because a closed monitor cannot start again.
func restartRTCPMonitor(dialogMedia *diago.DialogMedia) error {
	rtpSession := dialogMedia.RTPSession().Fork(dialogMedia.MediaSession())
	dialogMedia.OnClose(rtpSession.Close)
	dialogMedia.RTPPacketReader.UpdateRTPSession(rtpSession)
	dialogMedia.RTPPacketWriter.UpdateRTPSession(rtpSession)
	return rtpSession.MonitorBackground()
}

func classifyInviteError(err error) (calls.Status, error) {
	if rejection, ok := errors.AsType[*sipgo.ErrDialogResponse](err); ok {
		switch rejection.Res.StatusCode {
		case sip.StatusBusyHere, sip.StatusGlobalBusyEverywhere:
			return calls.StatusBusy, nil
		case sip.StatusGlobalDecline:
			return calls.StatusDeclined, nil
		case sip.StatusRequestTimeout, sip.StatusTemporarilyUnavailable, sip.StatusRequestTerminated:
			return calls.StatusMissed, nil
		}
	}
	return calls.StatusFailed, fmt.Errorf("send INVITE: %w", err)
}

// closeDialog sends BYE for an answered call. That includes an answer that crossed our CANCEL,
// which would otherwise stay connected at the operator's cost.
func closeDialog(ctx context.Context, dialog *diago.DialogClientSession) error {
	defer dialog.Close()
	state := dialog.LoadState()
	if state == sip.DialogStateEnded || dialog.InviteResponse == nil || !dialog.InviteResponse.IsSuccess() {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), hangUpTimeout)
	defer cancel()
	if state != sip.DialogStateConfirmed {
		if err := dialog.DialogClientSession.Ack(ctx); err != nil {
			return fmt.Errorf("send ACK: %w", err)
		}
	}
	if err := dialog.Hangup(ctx); err != nil {
		return fmt.Errorf("send BYE: %w", err)
	}
	return nil
}
