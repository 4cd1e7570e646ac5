import pytest

from tests.support.households import create_household

TARIFF = {"pricePerKwh": 0.2845, "currency": "EUR"}


@pytest.fixture
def path(household):
    household.owner.put(f"{household.path}/tariff", TARIFF)
    return f"{household.path}/tariff"


def test_second_save_replaces_the_tariff(household, path):
    tariff = {"pricePerKwh": 31, "currency": "JPY"}
    household.owner.put(path, tariff)
    assert household.owner.get(path).json["tariff"] == tariff


def test_tariff_can_be_removed(household, path):
    household.owner.delete(path)
    assert household.owner.get(path).json["tariff"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *[("pricePerKwh", price) for price in (-1, 0, 28.45, 1e308, True, "cheap", None)],
        ("currency", "XYZ"),
    ],
)
def test_invalid_value_is_refused_by_name_and_changes_nothing(household, path, field, value):
    response = household.owner.put(path, TARIFF | {field: value})
    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert household.owner.get(path).json["tariff"] == TARIFF


@pytest.mark.parametrize(
    ("timezone", "expected_currency"),
    [("Asia/Tokyo", "JPY"), ("Europe/Paris", "EUR"), ("Europe/Oslo", "NOK"), ("UTC", "USD")],
)
def test_suggested_currency_follows_the_time_zone(app, timezone, expected_currency):
    household = create_household(app, timezone=timezone)
    response = household.owner.get(f"{household.path}/tariff")
    assert response.json["suggestedCurrency"] == expected_currency
