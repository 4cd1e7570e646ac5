from typing import cast

from flask import Flask
from flask.blueprints import BlueprintSetupState

from hotwell.support.settings import SupportSettings, set_support_settings

SAMPLE_SUPPORT_SETTINGS = SupportSettings(
    support_email="support@example.com",
    support_phone="+1 202 555 0142",
    support_hours="Every day, 09:00–18:00",
)


def use_sample_support_settings(state: BlueprintSetupState) -> None:
    set_support_settings(cast(Flask, state.app), SAMPLE_SUPPORT_SETTINGS)
