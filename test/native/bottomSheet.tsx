import mock from '@gorhom/bottom-sheet/mock';

export { BottomSheetView } from '@gorhom/bottom-sheet/mock';

/** The library's mock omits `handleComponent`, which holds a sheet's title and its Close button. */
export default class BottomSheet extends mock.default {
  render() {
    const { handleComponent: Handle, children } = this.props;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  }
}
