from pydantic import SecretStr

from hotwell.settings import Settings


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        database_url=database_url,
        # End-to-end tests sign up many users from one address.
        auth_rate_limit="1000/minute",
    )
