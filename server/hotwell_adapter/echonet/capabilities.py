"""What a heater is and can do, from its property maps."""

from dataclasses import dataclass

from hotwell_adapter.echonet.bath_level import BATH_LEVEL_EPCS
from hotwell_adapter.echonet.codec import decode_property_map
from hotwell_adapter.echonet.device import Device
from hotwell_adapter.echonet.properties import Epc, PropertyValues, decode_number, decode_text
from hotwell_adapter.reports import Capability, DeviceInfo

CONSTANT_EPCS = (
    Epc.PRODUCT_CODE,
    Epc.PRODUCTION_NUMBER,
    Epc.IDENTIFICATION_NUMBER,
    Epc.TANK_CAPACITY_L,
    Epc.RATED_INPUT_W,
    Epc.MAX_BATH_STEP,
)


@dataclass(frozen=True)
class PropertyMaps:
    readable: frozenset[int] = frozenset()
    settable: frozenset[int] = frozenset()

    def can_control(self, *epcs: Epc) -> bool:
        """A write counts only if it can be read back."""
        return (self.readable & self.settable).issuperset(epcs)

    def find_bath_level_epc(self) -> Epc | None:
        for epc in BATH_LEVEL_EPCS:
            has_scale = epc is not Epc.BATH_STEP or Epc.MAX_BATH_STEP in self.readable
            if has_scale and self.can_control(epc):
                return epc
        return None

    def list_capabilities(self) -> list[Capability]:
        can_fill = self.can_control(Epc.AUTOMATIC_BATH) and Epc.BATH_OPERATION in self.readable
        can_heat = self.can_control(Epc.HEATING_SETTING) and Epc.IS_HEATING in self.readable
        support = {
            Capability.FILL_BATH: can_fill,
            Capability.SET_BATH_TEMPERATURE: can_fill and self.can_control(Epc.BATH_TEMP_SETTING_C),
            Capability.SET_BATH_LEVEL: can_fill and self.find_bath_level_epc() is not None,
            Capability.REHEAT_BATH: can_fill and self.can_control(Epc.BATH_REHEAT),
            Capability.EXTRA_HEAT: can_heat,
            # Without a day count, a stop would be unlimited.
            Capability.AWAY_STOP: can_heat and self.can_control(Epc.STOP_DAYS),
            Capability.SET_HEATING_MODE: self.can_control(Epc.TANK_MODE),
            Capability.SHIFT_HEATING: self.can_control(Epc.SHIFT_PARTICIPATION, Epc.SHIFT_HOUR),
            Capability.MEASURE_TANK_TEMPERATURE: Epc.TANK_TEMP_C in self.readable,
        }
        return [capability for capability, is_supported in support.items() if is_supported]


def read_property_maps(device: Device) -> PropertyMaps:
    """Raise `NoResponseError` or `DecodeError` unless the heater returns both maps."""
    values = device.read_properties([Epc.SET_PROPERTY_MAP, Epc.GET_PROPERTY_MAP])
    return PropertyMaps(
        readable=decode_property_map(values[Epc.GET_PROPERTY_MAP]),
        settable=decode_property_map(values[Epc.SET_PROPERTY_MAP]),
    )


def build_device_info(maps: PropertyMaps, values: PropertyValues) -> DeviceInfo:
    input_w = decode_number(values, Epc.RATED_INPUT_W)
    production_number = decode_text(values.get(Epc.PRODUCTION_NUMBER, b""))
    return DeviceInfo(
        model=decode_text(values.get(Epc.PRODUCT_CODE, b"")),
        serial=production_number or values.get(Epc.IDENTIFICATION_NUMBER, b"").hex().upper(),
        tank_capacity_l=decode_number(values, Epc.TANK_CAPACITY_L),
        input_kw=input_w / 1000 if input_w else None,
        capabilities=maps.list_capabilities(),
    )
