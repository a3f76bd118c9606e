from apiflask import APIBlueprint

from humula.core.pagination import PageQuery
from humula.customers.guards import customer_auth, get_current_customer
from humula.payments.schemas import IdempotencyHeaders, PaymentResult
from humula.wallet import history, refunds, service, top_ups
from humula.wallet.schemas import (
    BalanceRefundResult,
    TopUpRequest,
    TopUpResult,
    WalletEntryPage,
    WalletSummary,
)

blueprint = APIBlueprint("wallet", __name__, tag="Wallet")


@blueprint.get("/wallet")
@blueprint.auth_required(customer_auth)
@blueprint.output(WalletSummary)
def get_wallet() -> WalletSummary:
    """Get the balance and the top-up limits."""
    totals = service.get_totals(get_current_customer().id)
    return WalletSummary(
        balance_halalas=totals.balance_halalas,
        pending_top_up_halalas=totals.pending_top_up_halalas,
        min_top_up_halalas=top_ups.MIN_TOP_UP_HALALAS,
        max_top_up_halalas=top_ups.MAX_TOP_UP_HALALAS,
        cap_halalas=top_ups.WALLET_CAP_HALALAS,
    )


@blueprint.get("/wallet/transactions")
@blueprint.auth_required(customer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(WalletEntryPage)
def list_wallet_transactions(query: PageQuery) -> WalletEntryPage:
    """List the transactions, newest first."""
    return history.list_entries(get_current_customer().id, query)


@blueprint.post("/wallet/topup")
@blueprint.auth_required(customer_auth)
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(TopUpRequest, arg_name="body")
@blueprint.output(TopUpResult)
def top_up_wallet(headers: IdempotencyHeaders, body: TopUpRequest) -> TopUpResult:
    """Top up by card or Apple Pay. After a 503, repeat the request with the same key."""
    payment, is_repeated = top_ups.top_up_wallet(
        get_current_customer().id, headers.idempotency_key, body.amount_halalas, body.source
    )
    return TopUpResult(payment=PaymentResult.from_payment(payment), repeated=is_repeated)


@blueprint.post("/wallet/refund")
@blueprint.auth_required(customer_auth)
@blueprint.output(BalanceRefundResult)
def refund_wallet_balance() -> BalanceRefundResult:
    """Refund the balance to the cards that topped it up."""
    return BalanceRefundResult.model_validate(refunds.refund_balance(get_current_customer().id))
