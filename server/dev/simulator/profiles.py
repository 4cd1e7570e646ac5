from hotwell_adapter import quantities
from hotwell_adapter.reports import Capability, DeviceInfo

REFERENCE_DEVICE = DeviceInfo(
    model="HW-460",
    tank_capacity_l=quantities.REFERENCE_CAPACITY_L,
    input_kw=quantities.REFERENCE_INPUT_KW,
    capabilities=list(Capability),
)
