export const printer = {
  /** Opens the print dialog on a whole HTML page, which names its own paper. The dialog can save it as a PDF. */
  async print({html}) {
    const frame = document.createElement('iframe');
    // A frame that is not displayed prints blank in some browsers.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.inert = true;
    frame.srcdoc = html;
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
    frame.contentWindow.print();
  },
};
