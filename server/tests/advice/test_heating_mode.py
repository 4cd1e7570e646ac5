from datetime import date, timedelta

import pytest

from hotwell.advice.estimates import Estimator
from hotwell.advice.heating_mode import advise_mode, find_lowest_mode

TODAY = date(2027, 3, 1)


def advise_for_days(daily_l, gap_day_count=0):
    """`daily_l` is oldest first and ends `gap_day_count` days before yesterday; None is a gap."""
    first_date = TODAY - timedelta(days=len(daily_l) + gap_day_count)
    days = {
        first_date + timedelta(days=index): used_l
        for index, used_l in enumerate(daily_l)
        if used_l is not None
    }
    return advise_mode(days, TODAY, 460)


def test_six_days_give_no_advice():
    assert advise_for_days([100] * 6) is None


def test_seven_days_give_advice():
    assert advise_for_days([100] * 7).recommended.mode == "low"


def test_average_uses_the_last_14_days():
    assert advise_for_days([400] * 10 + [100] * 7 + [200] * 7).average_l == 150


def test_gaps_are_left_out_of_the_average():
    assert advise_for_days([400] * 10 + [None] * 4 + [200] * 10).average_l == 200


def test_average_reaches_back_for_seven_days_after_a_long_gap():
    assert advise_for_days([400] * 5 + [200] * 7, gap_day_count=14).average_l == 200


@pytest.mark.parametrize(
    ("average_l", "expected_mode"),
    [
        (0, "low"),
        (160, "low"),
        (161, "medium"),
        (240, "medium"),
        (241, "high"),
        (320, "high"),
        (321, "max"),
        (900, "max"),
    ],
)
def test_mode_covers_the_average_plus_15_percent(average_l, expected_mode):
    assert advise_for_days([average_l] * 14).recommended.mode == expected_mode


def test_modes_scale_with_the_capacity():
    assert find_lowest_mode(184, 300) == "high"


@pytest.mark.parametrize(("used_l", "expected_count"), [(171, 14), (172, 13)])
def test_covered_day_fits_in_the_target_less_standing_loss(used_l, expected_count):
    assert advise_for_days([100] * 13 + [used_l]).recommended.covered_day_count == expected_count


def test_one_missed_day_offers_no_safer_mode():
    assert advise_for_days([100] * 13 + [300]).safer is None


def test_safer_mode_covers_the_95th_percentile_of_56_days():
    # The nearest rank is the third largest of 56: 300 L.
    advice = advise_for_days([450, 450, 300] + [100] * 51 + [200, 200])
    assert (advice.recommended.mode, advice.safer.mode) == ("low", "high")


def test_days_that_emptied_the_tank_offer_the_next_mode():
    assert advise_for_days([100] * 12 + [175, 175]).safer.mode == "medium"


def test_max_has_no_safer_mode():
    assert advise_for_days([500] * 14).safer is None


def test_saving_is_the_standing_loss_on_the_difference():
    # 92 L x 10% x 30 days / 80 L/h = 207 min; 207 / 60 x 1.33 kW x 31 = 142.24
    effect = Estimator(1.33, 31).estimate_mode_change(368, 276)
    assert (effect.is_saving, effect.minutes, effect.amount) == (True, 207, 142.24)


def test_saving_has_only_minutes_without_a_tariff():
    effect = Estimator(1.33, None).estimate_mode_change(368, 276)
    assert (effect.minutes, effect.amount) == (207, None)


def test_higher_mode_is_a_positive_cost():
    effect = Estimator(1.33, 31).estimate_mode_change(276, 368)
    assert (effect.is_saving, effect.minutes, effect.amount) == (False, 207, 142.24)
