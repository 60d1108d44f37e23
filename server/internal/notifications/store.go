package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/platform/database"
)

type store struct {
	db *database.DB
}

type pushDevice struct {
	SessionID uuid.UUID
	Token     string
	Platform  notificationsapi.PushTokenPlatform
	Language  commonapi.Language
}

func (s store) listDisabledKinds(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]Kind, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx,
		"SELECT user_id, kind FROM disabled_notification_kinds WHERE user_id = ANY($1)", userIDs)
	if err != nil {
		return nil, fmt.Errorf("select disabled kinds user_count=%d: %w", len(userIDs), err)
	}
	defer rows.Close()
	kindsByUserID := map[uuid.UUID][]Kind{}
	for rows.Next() {
		var userID uuid.UUID
		var kind Kind
		if err := rows.Scan(&userID, &kind); err != nil {
			return nil, fmt.Errorf("scan disabled kind: %w", err)
		}
		kindsByUserID[userID] = append(kindsByUserID[userID], kind)
	}
	return kindsByUserID, database.WrapError(rows.Err(), "read disabled kinds")
}

func (s store) insertDisabledKind(ctx context.Context, userID uuid.UUID, kind Kind) error {
	err := s.db.Conn(ctx).Exec(
		"INSERT INTO disabled_notification_kinds (user_id, kind) VALUES (?, ?) ON CONFLICT DO NOTHING", userID, kind).Error
	return database.WrapError(err, "insert disabled kind=%s user_id=%s", kind, userID)
}

func (s store) deleteDisabledKind(ctx context.Context, userID uuid.UUID, kind Kind) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM disabled_notification_kinds WHERE user_id = ? AND kind = ?", userID, kind).Error
	return database.WrapError(err, "delete disabled kind=%s user_id=%s", kind, userID)
}

func (s store) listPushDevices(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]pushDevice, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, `
		SELECT user_id, session_id, token, platform, language FROM push_tokens JOIN users ON users.id = user_id
		WHERE user_id = ANY($1)`, userIDs)
	if err != nil {
		return nil, fmt.Errorf("select push devices user_count=%d: %w", len(userIDs), err)
	}
	defer rows.Close()
	devicesByUserID := map[uuid.UUID][]pushDevice{}
	for rows.Next() {
		var userID uuid.UUID
		var device pushDevice
		if err := rows.Scan(&userID, &device.SessionID, &device.Token, &device.Platform, &device.Language); err != nil {
			return nil, fmt.Errorf("scan push device: %w", err)
		}
		devicesByUserID[userID] = append(devicesByUserID[userID], device)
	}
	return devicesByUserID, database.WrapError(rows.Err(), "read push devices")
}

func (s store) upsertPushToken(ctx context.Context, userID, sessionID uuid.UUID, token notificationsapi.PushToken) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $3 AND token <> $1)
		INSERT INTO push_tokens (token, platform, session_id, user_id) VALUES ($1, $2, $3, $4)
		ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3, user_id = $4`,
		token.Token, token.Platform, sessionID, userID)
	return database.WrapError(err, "upsert push token session_id=%s", sessionID)
}

func (s store) deletePushToken(ctx context.Context, token string) error {
	return database.WrapError(s.db.Conn(ctx).Exec("DELETE FROM push_tokens WHERE token = ?", token).Error, "delete push token")
}
