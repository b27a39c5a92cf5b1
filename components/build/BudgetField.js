import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectBudgetPence } from '../../store/draftSelectors';
import { budgetChanged } from '../../store/draftSlice';
import { formatPounds } from '../../utils/formatMoney';
import { MAX_BUDGET_PENCE, MIN_BUDGET_PENCE, parseBudget } from '../../utils/parseBudget';
import TextField from '../ui/TextField';

const ERRORS = {
  invalid: 'Type an amount such as 1200, £1,200 or 1.2k.',
  ambiguous: 'That could mean two amounts. Type it in digits only, such as 1200.',
  out_of_range: `Type an amount from ${formatPounds(MIN_BUDGET_PENCE)} to ${formatPounds(MAX_BUDGET_PENCE)}.`,
};

function BudgetField() {
  const dispatch = useDispatch();
  const budgetPence = useSelector(selectBudgetPence);
  const [text, setText] = useState(budgetPence === null ? '' : String(budgetPence / 100));
  // An amount is incomplete while it is being typed, so errors wait for the field to lose focus.
  const [isEditing, setIsEditing] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setIsEditing(true);
    dispatch(budgetChanged(parseBudget(nextText).budgetPence));
  }

  return (
    <TextField
      label="Budget (optional)"
      isLabelHidden
      icon="wallet"
      placeholder="Budget (optional)"
      value={text}
      error={isEditing ? null : ERRORS[parseBudget(text).status]}
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
      onBlur={() => setIsEditing(false)}
    />
  );
}

export default memo(BudgetField);
