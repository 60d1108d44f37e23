package main

import (
	"context"
	"fmt"
	"slices"
	"time"
)

const day = 24 * time.Hour

// seed creates the sample data of one area, in seed_<area>.go.
type seed struct {
	name string
	run  func(ctx context.Context) error
}

func (s *devServer) listSeeds() []seed {
	return []seed{
		{"users", s.seedUsers},
		{"money", s.seedMoney},
		{"paid_request", s.seedPaidRequest},
		{"chat", s.seedChat},
		{"open_request", s.seedOpenRequest},
		{"parcels", s.seedParcels},
		{"funding", s.seedFunding},
		{"calls", s.seedCalls},
		{"loans", s.seedLoans},
		{"assistant", s.seedAssistant},
		{"merchants", s.seedMerchants},
	}
}

// seedDatabase runs each seed once per database, so a new area also reaches an existing database.
func (s *devServer) seedDatabase(ctx context.Context) error {
	db := s.app.DB
	if err := db.Conn(ctx).Exec("CREATE TABLE IF NOT EXISTS dev_seeds (name text PRIMARY KEY)").Error; err != nil {
		return fmt.Errorf("create dev_seeds: %w", err)
	}
	var appliedNames []string
	if err := db.Conn(ctx).Table("dev_seeds").Pluck("name", &appliedNames).Error; err != nil {
		return fmt.Errorf("select dev_seeds: %w", err)
	}
	for _, seed := range s.listSeeds() {
		if slices.Contains(appliedNames, seed.name) {
			continue
		}
		if err := s.runInPast(ctx, 0, seed.run); err != nil {
			return fmt.Errorf("run seed name=%s: %w", seed.name, err)
		}
		if err := db.Conn(ctx).Exec("INSERT INTO dev_seeds (name) VALUES (?)", seed.name).Error; err != nil {
			return fmt.Errorf("record seed name=%s: %w", seed.name, err)
		}
	}
	return nil
}

// runInPast calls run with the clock set back by age and with rates that are current at that time.
func (s *devServer) runInPast(ctx context.Context, age time.Duration, run func(ctx context.Context) error) error {
	s.clock.SetOffset(-age)
	defer s.clock.SetOffset(0)
	if err := s.refreshRates(ctx); err != nil {
		return err
	}
	return run(ctx)
}
