from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hotwell.input_types import Email, Name, TypedCode
from hotwell.localization import Language
from hotwell_adapter.camel_model import CamelModel

Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]


class SignUpRequest(CamelModel):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language = Language.EN


class SignInRequest(CamelModel):
    email: Email
    password: Password


class ResetRequest(CamelModel):
    email: Email


class ResetConfirmation(CamelModel):
    email: Email
    code: TypedCode
    password: NewPassword


class UserUpdate(CamelModel):
    display_name: Name | None = None
    language: Language | None = None


class PasswordChange(CamelModel):
    current_password: Password
    new_password: NewPassword


class UserResponse(CamelModel):
    id: UUID
    email: str
    display_name: str
    language: Language
    created_at: datetime


class SessionResponse(CamelModel):
    token: str
    user: UserResponse
