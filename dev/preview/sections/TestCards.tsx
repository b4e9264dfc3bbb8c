import {TEST_CARDS} from '../testCards';

export default function TestCards() {
  return (
    <section>
      <h2>Test cards</h2>
      {Object.values(TEST_CARDS).map(({number, outcome}) => (
        <p key={number}>
          <code>{number}</code> {outcome}
        </p>
      ))}
      <p>Any future expiry date and any 3 digits work.</p>
    </section>
  );
}
