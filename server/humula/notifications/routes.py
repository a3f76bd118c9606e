from apiflask import APIBlueprint

from humula.customers.guards import customer_auth, get_current_customer
from humula.notifications.permissions import save_permission
from humula.notifications.schemas import NotificationPermissionReport

blueprint = APIBlueprint("notifications", __name__, tag="Notifications")


@blueprint.put("/me/notification-permission")
@blueprint.auth_required(customer_auth)
@blueprint.input(NotificationPermissionReport, arg_name="body")
@blueprint.output(NotificationPermissionReport)
def report_notification_permission(
    body: NotificationPermissionReport,
) -> NotificationPermissionReport:
    """Report whether the phone permits notifications. Without permission no SMS alert is sent."""
    save_permission(get_current_customer().id, body.granted)
    return body
