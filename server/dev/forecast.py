from apiflask import APIBlueprint

blueprint = APIBlueprint("dev_forecast", __name__, url_prefix="/dev")


class FakeForecastSource:
    pass
