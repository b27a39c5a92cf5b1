import { palette } from '../../styles/theme';
import Badge from '../ui/Badge';

export default function BudgetBadge() {
  return <Badge label="In budget" icon="check-circle" color={palette.success} />;
}
