// ─── Screen: adding or editing a customer ────────────────────────────────────

import { useRef, useState, type ReactNode } from 'react';

import { detailsOf } from '#domain/customers/customerRows';
import { customersOf, type Customer } from '#domain/model/customer';
import { Stored } from '../../components/admin/Stored';
import { CustomerFields } from '../../components/customers/CustomerFields';
import { customerFormSchema, draftOf } from '../../components/customers/customerForm';
import { CustomerPicker } from '../../components/customers/CustomerPicker';
import { FormPage } from '../../components/form/FormPage';
import { Button } from '../../components/ui/Button';
import { useAccount } from '../../context/AccountContext';
import { useEditor, useItemId } from '../../hooks/admin/useEditor';
import { useFinish } from '../../hooks/admin/useFinish';
import { useAction } from '../../hooks/data/useAction';
import { useParams } from '../../navigation/useParams';
import { askToMerge, deleteCustomer, saveCustomer } from '../../services/customers/customerActions';
import { askUser } from '../../stores/questionStore';

function DeleteButton({ customer }: { customer: Customer }): ReactNode {
  const finish = useFinish();
  const deletion = useAction(async () => {
    const confirmed = await askUser({
      title: `Delete ${customer.name}?`,
      detail: 'They leave everybody’s Customers. Their calls, messages and notes stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await deleteCustomer(customer);
    finish(null);
  });
  return (
    <Button
      look="caution"
      icon="trash-outline"
      label="Delete customer"
      onPress={() => deletion.run()}
    />
  );
}

function Editor({ customer }: { customer: Customer | null }): ReactNode {
  const { country } = useAccount().company;
  const params = useParams<'CustomerEditor'>();
  const id = useItemId(customer);
  const [picking, setPicking] = useState(false);
  const mergedIds = useRef<string[]>([]);

  const submission = useEditor({
    schema: customerFormSchema(country),
    initial: draftOf(customer, params, country),
    stored: customer && detailsOf(customer),
    save: (details) => saveCustomer({ ...details, id, mergedIds: mergedIds.current }),
  });
  const { form, submit } = submission;

  // A merge saves the form too, so that nothing typed is lost.
  async function mergeWith(other: Customer): Promise<void> {
    if (!(await askToMerge(form.getValues('name'), other.name))) return;
    mergedIds.current = [other.id];
    await submit();
    mergedIds.current = [];
  }

  return (
    <FormPage
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle="Shared with your company"
      submission={submission}
    >
      <CustomerFields control={form.control} />
      {customer && (
        <>
          <Button
            look="glass"
            icon="git-merge-outline"
            label="Merge with another"
            onPress={() => setPicking(true)}
          />
          <DeleteButton customer={customer} />
        </>
      )}
      {picking && (
        <CustomerPicker
          title="Merge with"
          exceptId={id}
          onPick={mergeWith}
          onClose={() => setPicking(false)}
        />
      )}
    </FormPage>
  );
}

export function CustomerEditorScreen(): ReactNode {
  const { company } = useAccount();
  const { customerId } = useParams<'CustomerEditor'>();
  return (
    <Stored title="Customer" collection={customersOf(company.id)} id={customerId}>
      {(customer) => <Editor key={customerId} customer={customer} />}
    </Stored>
  );
}
