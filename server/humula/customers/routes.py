from apiflask import APIBlueprint

from humula.auth.guards import get_current_token, user_auth
from humula.auth.schemas import PhoneCodeRequest
from humula.customers import service
from humula.customers.guards import customer_auth, get_current_customer
from humula.customers.schemas import Profile, ProfileRequest

blueprint = APIBlueprint("customers", __name__, tag="Profile")


@blueprint.get("/me")
@blueprint.auth_required(customer_auth)
@blueprint.output(Profile)
def get_profile() -> Profile:
    """Get the profile. Before profile setup the answer is 403 `profile_required`."""
    return Profile.model_validate(get_current_customer())


@blueprint.put("/me")
@blueprint.auth_required(user_auth)
@blueprint.input(ProfileRequest, arg_name="body")
@blueprint.output(Profile)
def save_profile(body: ProfileRequest) -> Profile:
    """Save the profile. The first call creates it."""
    return Profile.model_validate(service.save_profile(get_current_token().auth_user_id, body))


@blueprint.put("/me/phone")
@blueprint.auth_required(customer_auth)
@blueprint.input(PhoneCodeRequest, arg_name="body")
@blueprint.output(Profile)
def add_phone(body: PhoneCodeRequest) -> Profile:
    """Add a phone to an Apple or Google account, with a code from `/auth/phone/start`."""
    return Profile.model_validate(service.add_phone(get_current_customer(), body.phone, body.code))
