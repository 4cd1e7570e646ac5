from hotwell.errors import ErrorCode


class HouseholdErrorCode(ErrorCode):
    ALREADY_MEMBER = "alreadyMember"
    ALREADY_JOINED = "alreadyJoined"
    INVITATION_UNKNOWN = "invitationUnknown"
    INVITATION_USED = "invitationUsed"
    INVITATION_EXPIRED = "invitationExpired"
    OWNER_MEMBERSHIP_FIXED = "ownerMembershipFixed"
    NOT_WATCHER = "notWatcher"
