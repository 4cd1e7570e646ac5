from hotwell.heaters.models import Heater


def add_sample_manual(heater: Heater) -> None:
    pass
