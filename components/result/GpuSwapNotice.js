import { describeFailureReasons } from '../../utils/describeFit';
import { formatPriceDifference } from '../../utils/formatMoney';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

export default function GpuSwapNotice({ gpuSwap, selectedGpu, onChangeCase }) {
  const { preferredGpu, reasons, priceDifferencePence } = gpuSwap;
  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      message={`Our usual ${preferredGpu.name} doesn’t fit. ${describeFailureReasons(reasons)} We swapped in the ${selectedGpu.name}, for ${formatPriceDifference(priceDifferencePence)}.`}
    >
      <TextButton label="Change case" onPress={onChangeCase} />
    </Notice>
  );
}
