import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from tests.support.households import create_household, take_events


def create_days(*daily_l):
    return [[(19, used_l, "tap")] for used_l in daily_l]


def get_advice(household, query=""):
    return household.owner.get(f"{household.path}/recommendations{query}").json


def list_titles(household, kind):
    return [item["title"] for item in get_advice(household)["items"] if item["kind"] == kind]


def test_six_complete_days_show_only_progress(household, record_days):
    record_days(household, create_days(*[100] * 6))
    advice = get_advice(household)
    assert (advice["items"], advice["historyDayCount"], advice["requiredDayCount"]) == ([], 6, 7)


def test_seven_complete_days_give_every_kind(household, record_days):
    record_days(household, create_days(*[100] * 7))
    kinds = {item["kind"] for item in get_advice(household)["items"]}
    assert kinds == {"heatSetting", "saving", "properUse", "bathSalt"}


def test_setting_states_its_evidence(household, record_days):
    record_days(household, create_days(*[202] * 14))
    household.adapter.report_status(heatingMode="high")
    setting = get_advice(household)["items"][0]
    assert (setting["suggestedMode"], setting["title"], setting["body"]) == (
        "medium",
        "Medium is enough for your home",
        "You use about 202\u00a0L a day. Medium heats 276\u00a0L and would have covered "
        "all of your last 14 days.",
    )


def test_saving_gains_an_amount_with_a_tariff(household, record_days):
    record_days(household, create_days(*[100] * 7))
    assert get_advice(household)["items"][0]["estSavingPerMonth"] is None
    household.owner.put(f"{household.path}/tariff", {"pricePerKwh": 31, "currency": "JPY"})
    assert get_advice(household)["items"][0]["estSavingPerMonth"] == 142.24


def test_higher_mode_has_a_cost_and_no_saving(household, record_days):
    record_days(household, create_days(*[300] * 7))
    household.owner.put(f"{household.path}/tariff", {"pricePerKwh": 31, "currency": "JPY"})
    setting = get_advice(household)["items"][0]
    assert setting["estSavingPerMonth"] is None
    assert setting["effect"] == {"isSaving": False, "minutes": 207, "amount": 142.24}


def test_current_mode_is_already_the_best(household, record_days):
    record_days(household, create_days(*[200] * 7))
    setting = get_advice(household)["items"][0]
    assert (setting["title"], setting["effect"]) == ("You're already on the best setting", None)


def test_two_missed_days_offer_the_safer_mode(household, record_days):
    record_days(household, create_days(*[100] * 12, 300, 300))
    setting = get_advice(household)["items"][0]
    assert (setting["suggestedMode"], setting["p95Mode"]) == ("low", "high")
    assert "covered 12 of your last 14 days" in setting["body"]


def test_max_that_runs_short_is_only_the_closest(household, record_days):
    record_days(household, create_days(*[500] * 7))
    assert list_titles(household, "heatSetting") == ["Max comes closest to your use"]


def test_away_days_are_left_out(household, record_days):
    period = {"start": "2027-01-12", "end": "2027-01-14"}
    assert household.owner.put(f"{household.path}/away-period", period).status_code < 300
    record_days(household, [[], [], [], *create_days(*[200] * 7)])
    assert get_advice(household)["items"][0]["evidence"]["averageL"] == 200


def test_gaps_are_left_out(household, record_days):
    household.adapter.report_status(isHeaterResponding=False)
    household.adapter.status["isHeaterResponding"] = True
    record_days(household, [[], [], [], *create_days(*[200] * 7)])
    assert get_advice(household)["items"][0]["evidence"]["averageL"] == 200


def test_day_that_is_mostly_a_power_cut_is_left_out(household, clock, record_days):
    record_days(household, create_days(*[200] * 7))
    household.adapter.report_status(isHeaterResponding=False)
    clock.advance(days=1)
    household.adapter.report_status(isHeaterResponding=True)
    assert get_advice(household)["items"][0]["evidence"]["averageL"] == 200


def test_heater_without_modes_gets_litres_for_the_wall_panel(app, record_days):
    household = create_household(app, LIMITED_DEVICE)
    record_days(household, create_days(*[200] * 7))
    setting = get_advice(household)["items"][0]
    assert (setting["title"], setting["suggestedMode"]) == ("Heat about 230\u00a0L a night", None)
    assert "wall panel" in setting["body"]


def test_text_follows_the_requested_language(household, record_days):
    record_days(household, create_days(*[200] * 7))
    assert get_advice(household, "?language=ja")["items"][0]["title"] == "今の設定がぴったりです"


def test_mode_change_tells_phones_to_refetch(household):
    socket = household.owner.open_socket()
    household.adapter.report_status(heatingMode="low")
    assert [event["resource"] for event in take_events(socket, "changed")] == ["recommendations"]


@pytest.mark.parametrize(
    ("days", "expected_title"),
    [
        (create_days(*[100] * 7), "Trim your busiest hours"),
        ([[(hour, 2, "tap") for hour in (1, 2, 3)]] * 7, "Check for a dripping tap"),
        (create_days(*[100] * 7, *[130] * 7), "You're using more than before"),
        ([[(18, 70, "bath"), (22, 70, "bath")]] * 7, "Bathe one after another"),
        (create_days(0, 0, *[100] * 5), "Stop heating when you're away"),
        ([[(19, 70, "bath")]] * 7, "Fill the bath one level lower"),
    ],
)
def test_first_saving_tip_follows_the_usage(household, record_days, days, expected_title):
    record_days(household, days)
    assert list_titles(household, "saving")[0] == expected_title


@pytest.mark.parametrize(
    ("link_fields", "expected_title"),
    [
        ({}, "Yuzu or ginger for cold evenings"),
        ({"timezone": "Australia/Sydney"}, "Mint for warm nights"),
        ({"homeLat": -33.9, "homeLon": 151.2}, "Mint for warm nights"),
    ],
)
def test_january_bath_salt_follows_the_hemisphere(app, record_days, link_fields, expected_title):
    household = create_household(app, **link_fields)
    record_days(household, create_days(*[100] * 7))
    assert list_titles(household, "bathSalt") == [expected_title]
