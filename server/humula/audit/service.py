from datetime import datetime

from sqlalchemy import text

from humula.audit import invoice_checks, ledger_checks, order_checks, provider_checks
from humula.core.database import db

DATABASE_CHECKS = (
    ledger_checks.check_balances,
    ledger_checks.check_deleted_accounts,
    ledger_checks.check_top_ups,
    ledger_checks.check_pending_transactions,
    ledger_checks.check_overdue_settlements,
    order_checks.check_order_amounts,
    order_checks.check_forgotten_holds,
    order_checks.check_payment_statuses,
    invoice_checks.check_invoice_presence,
    invoice_checks.check_invoice_amounts,
    invoice_checks.check_invoice_numbers,
)


def find_differences(changed_since: datetime | None = None) -> list[str]:
    """Describe each difference. Changes nothing, and is safe while customers are paying.

    `changed_since` limits only the payments that are fetched from the provider.
    """
    # The checks read whole tables, which can take longer than a request may.
    db.session.execute(text("SET LOCAL statement_timeout = 0"))
    differences = [difference for check in DATABASE_CHECKS for difference in check()]
    db.session.commit()
    return [
        *differences,
        *provider_checks.check_stored_payments(changed_since),
        *provider_checks.check_provider_payments(changed_since),
    ]
