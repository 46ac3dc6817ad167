/** For each kind of flag: what it means, and what to ask. Title brands are keyed by their group. */
export const FLAG_GUIDANCE = {
    salvage: {
        explanation:
            'A state recorded this car as written off, or rebuilt after a write-off. It is worth less, and can be harder to insure or finance.',
        question:
            'Why was it written off, and can I see the repair invoices and the state inspection?',
    },
    flood: {
        explanation:
            'A state recorded water damage. Wiring, electronics and airbags can corrode and fail years later.',
        question:
            'How high did the water reach, and which parts were replaced?',
    },
    damage: {
        explanation:
            'A state recorded damage serious enough to go on the title.',
        question:
            'What was damaged, who repaired it, and are there photos from before the repair?',
    },
    rollback: {
        explanation:
            'The records suggest that the car has gone farther than its odometer shows. A typing mistake on a title can also cause this.',
        question:
            'Do you have service or inspection records that show the mileage year by year?',
    },
    odometer: {
        explanation:
            "A state recorded that the odometer's reading can't be relied on, for instance because it was replaced.",
        question:
            'What happened to the odometer, and what is the true mileage?',
    },
    dash: {
        explanation:
            'An odometer only goes up. Check that you read the total, in miles, and not the trip meter.',
        question: 'Why does the dash show fewer miles than the records?',
    },
    defect: {
        explanation:
            'The maker took this car back, or a state recorded a defect in it.',
        question:
            'What was the defect, and is there paperwork showing that it was fixed?',
    },
    altered: {
        explanation:
            'This car was rebuilt from parts or given another VIN, so it may not match its factory specifications.',
        question: 'What was changed, by whom, and which state inspected it?',
    },
    paperwork: {
        explanation:
            'A state noted a question about ownership or import. It can delay or block a title in your name.',
        question:
            'Can we confirm with the DMV that the title can be transferred before I pay?',
    },
    use: {
        explanation:
            'The title records fleet, work or test use, which can mean more wear than the mileage suggests.',
        question:
            'How long was it used that way, and are its maintenance records available?',
    },
    age: {
        explanation:
            'It is titled as an antique or classic. Some states limit how such a car may be driven.',
        question: 'Can it be registered for everyday use?',
    },
    unknown: {
        explanation:
            "The title carries a mark that Lotlamp doesn't recognize. The state that issued it can say what it means.",
        question: 'Can I see the title, and what does this mark on it mean?',
    },
    totalLoss: {
        explanation:
            'An insurer, recycler or salvage yard reported this car. That can happen without any brand on the title.',
        question: 'Was it ever declared a total loss, and why?',
    },
    theft: {
        explanation:
            'This car was reported stolen. If the report is still open, police can take it from whoever buys it.',
        question: 'Can you show the police report that closed the case?',
    },
    lien: {
        explanation:
            'A lender or authority recorded a claim on this car. An unpaid claim stays with the car after a sale.',
        question:
            'Can I see the lien release, or can we pay the lender directly?',
    },
    accident: {
        explanation:
            "A crash was reported. The record doesn't say how well the car was repaired.",
        question:
            'What was repaired, did the airbags deploy, and can I see the invoice?',
    },
    auction: {
        explanation:
            'This car went through a salvage auction, where insurers sell the cars they have written off.',
        question:
            'Who repaired it after the auction, and was the frame measured?',
    },
};
