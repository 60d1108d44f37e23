import { ListGroup } from '@/components/ListGroup';
import type { Transaction } from '@/services/api';

import { LoanListItem } from './LoanListItem';
import { useLoanQuery } from './queries';

/** Links the receipt of a payout or repayment to its loan. Renders nothing for another type. */
export function LoanReceiptDetails({
  transaction: { type, subjectId },
}: {
  transaction: Transaction;
}) {
  const belongsToLoan = type === 'loan_disbursal' || type === 'loan_repayment';
  return belongsToLoan && subjectId ? <LoanLink loanId={subjectId} /> : null;
}

function LoanLink({ loanId }: { loanId: string }) {
  const { data: loan } = useLoanQuery(loanId);
  return loan ? (
    <ListGroup>
      <LoanListItem loan={loan} />
    </ListGroup>
  ) : null;
}
