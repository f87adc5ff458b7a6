/** A browser doesn't say how full its disk is. */
export const isDiskFull = () => false;
