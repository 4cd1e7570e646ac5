from hotwell.errors import ErrorCode


class CommandErrorCode(ErrorCode):
    HEATER_OFFLINE = "heaterOffline"
    HEATER_FAULT = "heaterFault"
    NOT_SUPPORTED = "notSupported"
    BATH_COMMAND_IN_FLIGHT = "bathCommandInFlight"
    BATH_ALREADY_FILLING = "bathAlreadyFilling"
    BATH_ALREADY_REHEATING = "bathAlreadyReheating"
    NOT_ENOUGH_HOT_WATER = "notEnoughHotWater"
    TANK_FULL = "tankFull"
    HEATING_STOPPED_FOR_AWAY = "heatingStoppedForAway"
    COMMAND_ID_IN_USE = "commandIdInUse"
