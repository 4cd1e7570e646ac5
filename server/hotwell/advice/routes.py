from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.advice import recommendations, tariffs
from hotwell.advice.schemas import (
    RecommendationList,
    RecommendationQuery,
    TariffResponse,
    TariffValues,
)
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership

blueprint = APIBlueprint("advice", __name__, url_prefix="/heaters/<uuid:heater_id>")


@blueprint.get("/recommendations")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(RecommendationQuery, location="query", arg_name="query")
@blueprint.output(RecommendationList)
def list_recommendations(membership: Membership, query: RecommendationQuery) -> RecommendationList:
    language = query.language or membership.user.language
    return recommendations.list_recommendations(membership.heater, language)


@blueprint.get("/tariff")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(TariffResponse)
def get_tariff(membership: Membership) -> TariffResponse:
    return tariffs.describe_tariff(membership.heater)


@blueprint.put("/tariff")
@blueprint.auth_required(token_auth)
@require_permission(Permission.CONFIGURE)
@blueprint.input(TariffValues, arg_name="body")
@blueprint.output(TariffResponse)
def save_tariff(membership: Membership, body: TariffValues) -> TariffResponse:
    tariffs.save_tariff(membership.heater, body)
    db.session.commit()
    return tariffs.describe_tariff(membership.heater)


@blueprint.delete("/tariff")
@blueprint.auth_required(token_auth)
@require_permission(Permission.CONFIGURE)
@blueprint.output(TariffResponse)
def delete_tariff(membership: Membership) -> TariffResponse:
    tariffs.delete_tariff(membership.heater)
    db.session.commit()
    return tariffs.describe_tariff(membership.heater)
