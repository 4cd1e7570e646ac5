from hotwell.errors import ErrorCode


class HeaterErrorCode(ErrorCode):
    ADAPTER_NOT_PAIRING = "adapterNotPairing"
    ADAPTER_ALREADY_LINKED = "adapterAlreadyLinked"
