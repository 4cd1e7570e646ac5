from hotwell_adapter import quantities
from hotwell_adapter.reports import Capability, DeviceInfo

REFERENCE_DEVICE = DeviceInfo(
    model="HW-460",
    tank_capacity_l=quantities.REFERENCE_CAPACITY_L,
    input_kw=quantities.REFERENCE_INPUT_KW,
    capabilities=list(Capability),
)

# What one real ECHONET Lite unit offers: no capacity, tank temperature or modes, and a bath
# temperature and level that only the wall panel sets.
LIMITED_DEVICE = DeviceInfo(
    model="HW-BASIC",
    capabilities=[
        Capability.FILL_BATH,
        Capability.EXTRA_HEAT,
        Capability.AWAY_STOP,
        Capability.SHIFT_HEATING,
    ],
)

DEVICE_PROFILES = {"reference": REFERENCE_DEVICE, "limited": LIMITED_DEVICE}
