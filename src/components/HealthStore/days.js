import dayjs from 'dayjs';

export const dateOf = instant => dayjs(instant).format('YYYY-MM-DD');

/** From the midnight that starts `from` to the one that ends `to`, on the phone's clock. */
export const spanOf = ({from, to}) => ({start: dayjs(from).toDate(), end: dayjs(to).add(1, 'day').toDate()});
