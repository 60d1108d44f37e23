package main

import (
	"context"
	"fmt"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/bills"
)

const sampleBillersPerCountry = 50

const accountNumberField = "account_number:digits:8:12:Account number:Kundennummer"

var sampleCategories = []struct {
	category     billsapi.BillerCategory
	nameSuffixes [2]string
	fields       string
}{
	{billsapi.BillerCategoryElectricity, [2]string{"Light", "Power"}, accountNumberField},
	{billsapi.BillerCategoryWater, [2]string{"Water", "Waterworks"}, accountNumberField + "|meter:code:0:10:Meter number:Zählernummer"},
	{billsapi.BillerCategoryMobile, [2]string{"Mobile", "Telecom"}, "phone_number:digits:8:12:Mobile number:Handynummer"},
	{billsapi.BillerCategoryInternet, [2]string{"Fibre", "Broadband"}, "contract_number:code:6:14:Contract number:Vertragsnummer"},
	{billsapi.BillerCategoryEducation, [2]string{"College", "Academy"}, "student_id:code:6:10:Student ID:Matrikelnummer|student_name:text:2:60:Student’s name:Name"},
	{billsapi.BillerCategoryInsurance, [2]string{"Health", "Mutual"}, "policy_number:code:8:8:Policy number:Policennummer"},
	{billsapi.BillerCategoryGas, [2]string{"Gas", "Heating"}, accountNumberField},
	{billsapi.BillerCategoryTelevision, [2]string{"TV", "Cable"}, accountNumberField},
}

var sampleNamePrefixes = map[string][]string{
	"AE": {"Marjan", "Waha", "Saqr", "Nakheel Bay", "Lulwa", "Sahil", "Rimal"},
	"CH": {"Säntisblick", "Bergsee", "Léman Est", "Gipfel", "Rütiwald", "Talgrund", "Föhn"},
	"DE": {"Südstern", "Grünfeld", "Lindenau", "Weißdorn", "Nordwind", "Mühlbach", "Eichental"},
	"ES": {"Peñalba", "Río Claro", "Almendro", "Brisa", "Montaña Azul", "Olivar", "Faro Sur"},
	"FR": {"Étoile", "Rivière", "Belcôte", "Lumière", "Châtaigne", "Hirondelle", "Valfleur"},
	"GB": {"Ashcombe", "Kestrel", "Thornbury", "Moorgate Vale", "Larkfield", "Wrenford", "Alderney Row"},
	"IN": {"Neelgiri", "Kamal", "Suryoday", "Megh", "Chandan", "Sagarika", "Tulsi"},
	"JP": {"Aozora", "Hōshin", "Minato Kita", "Kōyō", "Yamabuki", "Shiokaze", "Tsubame"},
	"KW": {"Dana", "Sidra", "Nawras", "Bahri", "Shiraa", "Fanar", "Arfaj"},
	"MX": {"Águila Real", "Nopal", "Colibrí", "Cenote", "Volcán", "Jacaranda", "Mezquite"},
	"PH": {
		"Luzon", "Bayside", "Isla", "Coral", "Eastgate", "Harbour", "Niño", "Tala", "Sinag", "Talon",
		"Maya", "Tulay", "Narra", "Sampaguita", "Mayon", "Tanaw", "Silangan", "Ulan", "Pulo", "Ugnay",
		"Molave", "Payapa", "Ningas", "Parol", "Tanglaw", "Sapa", "Tinig", "Vinta", "Sibol", "Yakap",
		"Ulap", "Sarimanok", "Visayan", "Perlas", "Timog", "Salinlahi", "Westgate", "Tahanan", "Ridge", "Palma",
		"Northpoint", "Seaview", "Reef", "Monsoon", "Orchid", "Tamaraw", "Sunrise", "Mango", "Uptown", "Willow",
	},
	"PL": {"Łąka", "Żuraw", "Bursztyn", "Świt", "Jodła", "Północ", "Wierzba"},
	"TR": {"Işıltı", "Güneşli", "Çınaraltı", "Yeşilova", "Martı", "Lale", "Poyraz"},
	"US": {"Cedar Point", "Bluestem", "Redrock", "Lakemont", "Prairie Star", "Juniper", "Summit Ridge"},
}

// createSampleBillers generates 700 fictional billers, 50 for each country that has a rule.
func (s *devServer) createSampleBillers(ctx context.Context) error {
	rules, err := s.app.Funding.ListCountryRules(ctx)
	if err != nil {
		return err
	}
	var billers []bills.Biller
	for _, rule := range rules {
		prefixes, isSampleCountry := sampleNamePrefixes[rule.Country]
		if !isSampleCountry {
			continue
		}
		for index := range sampleBillersPerCountry {
			categoryIndex, round := index%len(sampleCategories), index/len(sampleCategories)
			sample := sampleCategories[categoryIndex]
			fields, err := bills.ParseFields(sample.fields)
			if err != nil {
				return err
			}
			billers = append(billers, bills.Biller{
				Code:     fmt.Sprintf("%s-%03d", rule.Country, index+1),
				Name:     prefixes[index%len(prefixes)] + " " + sample.nameSuffixes[round%2],
				Category: sample.category,
				Country:  rule.Country,
				Currency: rule.Currency,
				MinMinor: rule.DailyLimitMinor / 1000,
				MaxMinor: rule.DailyLimitMinor,
				Fields:   fields,
				IsActive: true,
			})
		}
	}
	return s.app.Bills.SetBillers(ctx, billers)
}
